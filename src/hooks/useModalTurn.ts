import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// A modal that is unmounted sends no word when it has gone, which takes a frame or two.
const DISMISSAL_MS = 100;

let dismissal: Promise<void> | undefined;

function startDismissal() {
  const mine = new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_MS));
  dismissal = mine;
  mine.then(() => dismissal === mine && (dismissal = undefined));
}

/**
 * Whether a modal may show. iOS drops one that is presented while another is
 * being dismissed, so a dialog that replaces another waits for it.
 */
export function useModalTurn(): boolean {
  const waits = Platform.OS === 'ios';
  const [isTurn, setIsTurn] = useState(!waits);
  useLayoutEffect(() => {
    if (!waits) {
      return undefined;
    }
    if (dismissal) {
      dismissal.then(() => setIsTurn(true));
    } else {
      setIsTurn(true);
    }
    return startDismissal;
  }, [waits]);
  return isTurn;
}

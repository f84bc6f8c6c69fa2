import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds back any way out of a screen with unsaved text, until the user agrees. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const [finished, setFinished] = useState(false);

  usePreventRemove(hasUnsavedText && !finished, ({ data }) =>
    setHeld(data.action),
  );
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return {
    isAsking: held !== undefined,
    stay: () => setHeld(undefined),
    discard() {
      setHeld(undefined);
      if (held) {
        navigation.dispatch(held);
      }
    },
    /** Leaves with no question. */
    finish: () => setFinished(true),
  };
}

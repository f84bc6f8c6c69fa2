import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds back any way out of a screen with unsaved text, until the user agrees. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();
  const [finished, setFinished] = useState(false);

  usePreventRemove(hasUnsavedText && !finished, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return {
    isAsking: held !== undefined,
    /** For a way out that the navigator does not see. */
    askBefore: (leave: () => void) =>
      hasUnsavedText ? setHeld({ leave }) : leave(),
    stay: () => setHeld(undefined),
    discard() {
      setHeld(undefined);
      held?.leave();
    },
    /** Leaves with no question. */
    finish: () => setFinished(true),
  };
}

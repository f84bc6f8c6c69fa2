import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { deadlineOfAlert } from '../core/reminders';
import { useStores } from '../hooks/useStores';

/** Opens the screen that a tapped reminder is about. Call it from a screen that stays mounted. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { notifications } = useStores().services;
  useEffect(
    () =>
      notifications.onTap(alertId => {
        const deadline = deadlineOfAlert(alertId);
        if (deadline) {
          navigation.navigate('Dues', { year: deadline.year });
        } else {
          navigation.navigate('Reminders');
        }
      }),
    [navigation, notifications],
  );
}

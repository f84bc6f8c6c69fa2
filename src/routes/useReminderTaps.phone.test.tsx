import { act, renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import { phone } from '../../jest/phone';
import { see, tap } from '../../jest/phone/screens';
import { devicePreferences } from '../services/preferences';

jest.useFakeTimers({ advanceTimers: true });

test('a tapped reminder opens its year’s dues, also when it launches the app', async () => {
  await devicePreferences.write('settings', { onboardingDone: true });
  await phone.notifications.send('press', 'advanceMar:2026-03-15:7', {
    inBackground: true,
  });
  await renderAsync(<App />);
  await see('Dues for 2025-26');
  await see('Payments');

  await tap('Back');
  expect(screen.queryByText('Dues for 2025-26')).toBeNull();
  await act(() => phone.notifications.send('press', 'taxReturn:2025-07-31:0'));
  await see('Dues for 2024-25');
  await act(() => phone.notifications.send('press', 'own:2026-07-01:0'));
  await see('Tax deadlines');
}, 180_000);

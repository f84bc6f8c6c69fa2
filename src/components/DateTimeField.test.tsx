import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { DateTimeField } from './DateTimeField';

jest.mock('../hooks/useStores', () => ({ useSettings: () => 'light' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function show(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <DateTimeField
        label='When'
        value='2025-03-31T18:29:42.000Z'
        onChange={onChange}
      />
    </I18nextProvider>,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('Android opens its dialog in India time, and a new date keeps the seconds', () => {
  const onChange = show('android');
  fireEvent.press(screen.getByLabelText('When: 31 Mar 2025'));
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: 'date', timeZoneName: 'Asia/Kolkata' });
  dialog.onValueChange({}, new Date('2025-03-30T18:29:00.000Z'));
  expect(onChange).toHaveBeenCalledWith('2025-03-30T18:29:42.000Z');
});

test('on iOS, a new time starts at the minute', () => {
  const onChange = show('ios');
  const picked = new Date('2025-03-31T18:30:42.000Z');
  fireEvent(screen.getByLabelText('When'), 'valueChange', {}, picked);
  expect(onChange).toHaveBeenCalledWith('2025-03-31T18:30:00.000Z');
});

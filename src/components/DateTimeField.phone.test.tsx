import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startApp } from '../../jest/app';
import { phone } from '../../jest/phone';
import { showScreens, tap } from '../../jest/phone/screens';
import { DateTimeField } from './DateTimeField';

const { dateDialogs } = phone;
// 23:59:42 on the last day of a financial year, in India.
const VALUE = '2025-03-31T18:29:42.000Z';
const isAndroid = Platform.OS === 'android';

async function show() {
  const onChange = jest.fn();
  await showScreens(await startApp(), {
    Form: () => (
      <DateTimeField label='When' value={VALUE} onChange={onChange} />
    ),
  });
  return onChange;
}

/** Sets the picker, and answers with what it was told to show. */
async function choose(part, instant) {
  if (isAndroid) {
    dateDialogs.answer = instant;
    await tap(part === 'date' ? 'When: 31 Mar 2025' : /^Time: /);
    const [opened] = dateDialogs.opened;
    expect(opened.part).toBe(part);
    return { shown: opened.value, zone: opened.timeZoneName };
  }
  const picker = screen.getByLabelText('When');
  const { date: shown, timeZoneName: zone } = picker.props;
  await fireEventAsync(picker, 'change', {
    nativeEvent: { timestamp: Date.parse(instant), utcOffset: 330 },
  });
  return { shown, zone };
}

test('the picker is in India time, and a new date keeps the seconds', async () => {
  const onChange = await show();
  expect(await choose('date', '2025-03-30T18:29:00.000Z')).toEqual({
    shown: Date.parse(VALUE),
    zone: 'Asia/Kolkata',
  });
  expect(onChange.mock.calls).toEqual([['2025-03-30T18:29:42.000Z']]);
});

test('a new time starts at the minute', async () => {
  const onChange = await show();
  await choose('time', '2025-03-31T18:00:42.000Z');
  expect(onChange.mock.calls).toEqual([['2025-03-31T18:00:00.000Z']]);
});

if (isAndroid) {
  test('dismissing the dialog changes nothing', async () => {
    const onChange = await show();
    await choose('date', undefined);
    expect(onChange).not.toHaveBeenCalled();
  });
}

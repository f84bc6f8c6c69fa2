import { screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, View } from 'react-native';
import { startApp } from '../../jest/app';
import { phone } from '../../jest/phone';
import { see, showScreens, tap } from '../../jest/phone/screens';
import { deviceFiles } from '../services/files';
import { sendFile } from '../stores/shareFile';
import { Dialog } from './Dialog';
import { SendButtons } from './SendButtons';

// The toast slides in on timers of its own.
jest.useFakeTimers();

const { disk, sheets } = phone;
const LABEL = { name: 'a.csv', mimeType: 'text/csv' };
const FILE = { name: 'a.csv', content: Buffer.from('₹1') };

async function show(Around = View) {
  const app = await startApp({ files: deviceFiles });
  const send = to => sendFile(app, to, LABEL, async () => '₹1');
  const onSent = jest.fn();
  await showScreens(app, {
    Export: () => (
      <Around>
        <SendButtons send={send} onSent={onSent} />
      </Around>
    ),
  });
  return onSent;
}

test('Save to phone says that the file was saved, also aloud', async () => {
  const onSent = await show();
  await tap('Save to phone');
  await see('File saved');
  expect(sheets.saved).toEqual([FILE]);
  expect(onSent.mock.calls).toEqual([['saved']]);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('File saved', { queue: true });
});

test('a cancel is silent, and Share claims nothing', async () => {
  const onSent = await show();
  sheets.cancels = true;
  await tap('Save to phone');
  await waitFor(() => expect(screen.getByLabelText('Share')).toBeEnabled());
  sheets.cancels = false;
  await tap('Share');
  await waitFor(() => expect(onSent.mock.calls).toEqual([['shared']]));
  expect(sheets.shared).toEqual([{ ...FILE, type: 'text/csv' }]);
  expect(screen.queryByText('File saved')).toBeNull();
});

test('a full disk is named over an open dialog, and nothing is sent', async () => {
  const onSent = await show(Dialog);
  disk.room = 0;
  await tap('Share');
  await see(/storage is full/);
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText(/storage is full/),
  ).toBeOnTheScreen();
  expect(sheets.shared).toEqual([]);
  expect(onSent).not.toHaveBeenCalled();
});

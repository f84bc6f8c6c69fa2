import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
} from 'react-native';
import { startApp } from '../../jest/app';
import { see, showScreens, tap } from '../../jest/phone/screens';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Text } from '../styles';
import { Button } from './Button';
import { Confirm, Dialog } from './Dialog';
import { DiscardDialog, FormDialog } from './Discard';
import { Field } from './Field';
import { Info } from './Info';
import { FormBody, Screen } from './Screen';

const QUESTION = 'Discard your changes?';

function NoteDialog({ onClose }) {
  const [note, setNote] = useState('');
  return (
    <FormDialog title='A note' isDirty={note !== ''} onClose={onClose}>
      <Field label='Note' value={note} onChangeText={setNote} />
    </FormDialog>
  );
}

function Form() {
  const [amount, setAmount] = useState('');
  const [step, setStep] = useState();
  const guard = useLeaveGuard(amount !== '');
  const close = () => setStep(undefined);
  return (
    <Screen title='A form'>
      <FormBody>
        <Field
          label='Amount'
          inputMode='decimal'
          value={amount}
          onChangeText={setAmount}
          error={isNaN(amount) ? 'Amount is not a number.' : undefined}
        />
        <Info title='Amounts' text='In rupees.' />
        <Button label='Add a note' onPress={() => setStep('note')} />
        <Button label='Remove' onPress={() => setStep('first')} />
      </FormBody>
      {step === 'note' && <NoteDialog onClose={close} />}
      {step === 'first' && (
        <Dialog title='First' onClose={close}>
          <Button label='Go on' onPress={() => setStep('second')} />
        </Dialog>
      )}
      {step === 'second' && <Confirm title='Second' onClose={close} />}
      {guard.isAsking && (
        <DiscardDialog onDiscard={guard.discard} onKeep={guard.stay} />
      )}
    </Screen>
  );
}

const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const isShown = text => screen.queryByText(text) !== null;

beforeEach(async () =>
  showScreens(await startApp(), { Home: () => <Text>Home</Text>, Form }),
);

test('a field’s error is read out once, and a number pad can be closed', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();
  await type('Amount', 'x');
  await type('Amount', 'xy');
  expect(announce.mock.calls).toEqual([
    ['Amount is not a number.', { queue: true }],
  ]);
  expect(screen.getByLabelText('Amount')).toHaveProp('returnKeyType', 'done');
});

test('only on iOS, a dialog waits for the one that it replaces', async () => {
  await tap('Remove');
  await see('First');
  jest.useFakeTimers();
  await fireEventAsync.press(screen.getByText('Go on'));
  const isShownAtOnce = isShown('Second');
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
  expect(isShownAtOnce).toBe(Platform.OS === 'android');
  expect(isShown('Second')).toBe(true);
});

if (Platform.OS === 'android') {
  // A modal is a window of its own, which takes the key before the activity.
  function pressBack() {
    const modal = screen.UNSAFE_queryAllByType(Modal).pop();
    return act(async () =>
      modal
        ? modal.props.onRequestClose()
        : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  }

  describe('Back', () => {
    test('closes a dialog, and then an untouched form', async () => {
      await tap('About Amounts');
      await see('In rupees.');
      await pressBack();
      expect([isShown('In rupees.'), isShown('A form')]).toEqual([false, true]);
      await pressBack();
      expect([isShown('A form'), isShown('Home')]).toEqual([false, true]);
    });

    test('never loses a form’s text, however often it is pressed', async () => {
      await type('Amount', '5');
      for (const isAsking of [true, false, true]) {
        await pressBack();
        expect(isShown(QUESTION)).toBe(isAsking);
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
      }
      await tap('Discard');
      expect([isShown('A form'), isShown('Home')]).toEqual([false, true]);
    });

    test('asks before a dialog’s text is lost', async () => {
      await tap('Add a note');
      await type('Note', 'mine');
      await pressBack();
      await see(QUESTION);
      await pressBack();
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('mine');
      await pressBack();
      await tap('Discard');
      expect([isShown('A note'), isShown('A form')]).toEqual([false, true]);
    });
  });
}

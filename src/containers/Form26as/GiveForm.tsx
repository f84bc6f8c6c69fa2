import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { yearLabel } from '../../core/calendar';
import type { Statement } from '../../core/filing/form26as';
import { rulesFor } from '../../core/tax';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { statementRefusalText } from '../../i18n/filingText';
import type { TaxYear } from '../../models/summary';
import type { StatementReading } from '../../stores/form26as';
import { Text } from '../../styles';

type Refused = Extract<StatementReading, { status: 'refused' }>;

interface GiveFormProps {
  year: TaxYear;
  isFirst: boolean;
  onRead: (statement: Statement) => void;
  onType: () => void;
}

/** The three ways to give the form, and why a file was not read. */
export function GiveForm({ year, isFirst, onRead, onType }: GiveFormProps) {
  const { t } = useTranslation();
  const { form26as } = useStores();
  const { perform, busy } = useAction();
  const [refused, setRefused] = useState<Refused>();
  const [pasted, setPasted] = useState<string>();
  const [password, setPassword] = useState('');
  const cause = refused && statementRefusalText(refused.refusal, year);
  const unlock = refused?.unlock;

  function reset() {
    setRefused(undefined);
    setPasted(undefined);
    setPassword('');
  }

  async function read(action: () => Promise<StatementReading>) {
    const reading = await perform(action);
    if (reading?.status === 'refused') {
      setRefused(reading);
    } else if (reading?.status === 'done') {
      reset();
      onRead(reading.value);
    }
  }

  return (
    <View className='gap-2'>
      {cause && !unlock && pasted === undefined ? (
        <Notice
          kind='error'
          title={t('form26as.refused')}
          text={`${cause} ${t('form26as.nothingKept')}`}
        />
      ) : null}
      <Text size={12} tone='muted' className={isFirst ? 'text-center' : ''}>
        {t('form26as.howTo', {
          form: rulesFor(year)!.tdsStatementForm,
          year: yearLabel(year),
        })}
      </Text>
      <Button
        kind={isFirst ? 'primary' : 'secondary'}
        label={t('form26as.pick')}
        busy={busy}
        onPress={() => {
          reset();
          void read(() => form26as.pick(year));
        }}
      />
      <Button
        kind='secondary'
        label={t('form26as.paste')}
        onPress={() => {
          reset();
          setPasted('');
        }}
      />
      {isFirst ? (
        <Button kind='secondary' label={t('form26as.type')} onPress={onType} />
      ) : null}
      {unlock ? (
        <FormDialog
          title={t('form26as.password.title')}
          isDirty={false}
          onClose={reset}
          footer={
            <Button
              label={t('form26as.password.open')}
              busy={busy}
              onPress={() => read(() => unlock(password))}
            />
          }>
          <Field
            label={t('form26as.password.label')}
            hint={t('form26as.password.hint')}
            error={
              refused.refusal.reason === 'needsPassword' ? undefined : cause
            }
            inputMode='numeric'
            autoComplete='off'
            value={password}
            onChangeText={setPassword}
          />
        </FormDialog>
      ) : null}
      {pasted === undefined ? null : (
        <FormDialog
          title={t('form26as.paste')}
          isDirty={pasted.trim() !== ''}
          onClose={reset}
          footer={
            <Button
              label={t('form26as.read')}
              busy={busy}
              onPress={() => read(() => form26as.readPasted(year, pasted))}
            />
          }>
          <Field
            multiline
            style={PASTE_BOX}
            label={t('form26as.pasted')}
            hint={t('form26as.pastedHint')}
            error={cause && `${cause} ${t('form26as.orType')}`}
            autoCapitalize='none'
            value={pasted}
            onChangeText={text => {
              setPasted(text);
              setRefused(undefined);
            }}
          />
        </FormDialog>
      )}
    </View>
  );
}

// A phone's field would otherwise grow to the length of the form.
const PASTE_BOX = { height: 160, textAlignVertical: 'top' } as const;

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { Chips } from '../../components/Choice';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useRateField } from '../../components/RateRow';
import {
  cellsToCorrect,
  meaningsFor,
  type LeftOutGroup,
  type TypeMeaning,
} from '../../core/import';
import { counted } from '../../i18n/counted';
import { monthText, rowReasonText } from '../../i18n/importsText';
import { Text } from '../../styles';
import { useFinishing } from './useFinishing';

interface FinishProps {
  group: LeftOutGroup;
  onClose: () => void;
}

interface AskProps extends FinishProps {
  finishing: ReturnType<typeof useFinishing>;
}

interface FrameProps extends AskProps {
  isDirty?: boolean;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

function Frame({
  group,
  finishing,
  onClose,
  isDirty = false,
  action,
  children,
}: PropsWithChildren<FrameProps>) {
  const { t } = useTranslation();
  const rows = counted(group.rows.length);
  return (
    <FormDialog
      title={t('imports.leftOut.these', rows)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {finishing.error ? (
            <Notice kind='error' text={finishing.error} />
          ) : null}
          {action ? <Button {...action} busy={finishing.busy} /> : null}
        </>
      }>
      <Text>{rowReasonText(group.reason)}</Text>
      {children}
      <Button
        kind='link'
        label={t('imports.leftOut.dismiss', rows)}
        onPress={finishing.dismiss}
      />
      <Footnote>{t('imports.leftOut.dismissHint')}</Footnote>
    </FormDialog>
  );
}

function AskRate({ ticker, ...props }: AskProps & { ticker: string }) {
  const { t } = useTranslation();
  const { finish } = props.finishing;
  const { field, submit, isDirty } = useRateField(ticker, rate =>
    finish({ rate }),
  );
  const month = monthText(props.group.month!);
  return (
    <Frame
      {...props}
      isDirty={isDirty}
      action={{ label: t('imports.rates.use'), onPress: submit }}>
      <Field {...field} hint={t('imports.leftOut.rateHint', { month })} />
      <Button
        kind='tinted'
        label={t('imports.leftOut.lookAgain')}
        onPress={() => finish({})}
      />
    </Frame>
  );
}

function AskMeaning({ goes, ...props }: AskProps & { goes?: 'in' | 'out' }) {
  const { t } = useTranslation();
  const [meaning, setMeaning] = useState<TypeMeaning>();
  return (
    <Frame
      {...props}
      action={{
        label: t('imports.leftOut.save'),
        disabled: !meaning,
        onPress: () => props.finishing.finish({ meaning }),
      }}>
      <Chips
        label={t('imports.leftOut.meaning')}
        options={meaningsFor(goes).map(value => ({
          value,
          label: t(`reading.mapping.meaning.${value}`),
        }))}
        value={meaning}
        onChange={setMeaning}
      />
    </Frame>
  );
}

function AskCells(props: AskProps) {
  const { t } = useTranslation();
  const [cells, setCells] = useState<Record<string, string>>({});
  const offered = cellsToCorrect(props.group);
  const save = {
    label: t('imports.leftOut.save'),
    onPress: () => props.finishing.finish({ cells }),
  };
  return (
    <Frame
      {...props}
      isDirty={Object.keys(cells).length > 0}
      action={offered.length > 0 ? save : undefined}>
      {offered.map(({ field, column, text }) => (
        <Field
          key={field}
          label={column}
          autoCapitalize='none'
          value={cells[field] ?? text}
          onChangeText={typed => setCells({ ...cells, [field]: typed })}
        />
      ))}
      {offered.length === 0 ? (
        <Text tone='muted'>{t('imports.leftOut.oneByOne')}</Text>
      ) : null}
    </Frame>
  );
}

/** Asks for what one row, or all of one kind, lack. */
export function FinishDialog({ group, onClose }: FinishProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finishing = useFinishing(group, onClose);
  const props = { group, finishing, onClose };
  const { reason, rows } = group;

  function importReport() {
    onClose();
    navigation.dispatch(StackActions.push('Import'));
  }

  switch (reason.code) {
    case 'noRate':
      return <AskRate {...props} ticker={reason.ticker} />;
    case 'unknownType':
      return <AskMeaning {...props} goes={reason.goes} />;
    case 'possibleDuplicate':
      return (
        <Frame
          {...props}
          action={{
            label: t('imports.leftOut.separate', counted(rows.length)),
            onPress: () => finishing.finish({ isSeparate: true }),
          }}
        />
      );
    case 'needsReport':
    case 'unpairedLegs':
      return (
        <Frame
          {...props}
          action={{
            label: t('imports.leftOut.importIt'),
            onPress: importReport,
          }}
        />
      );
    default:
      return <AskCells {...props} />;
  }
}

import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { indiaDate, yearLabel } from '../core/calendar';
import {
  firstDateOf,
  instantOn,
  type DateError,
  type Dues,
} from '../core/filing';
import { showToast } from '../hooks/toast';
import { useAction } from '../hooks/useAction';
import { useStores } from '../hooks/useStores';
import { dateErrorText, dateText } from '../i18n/filingText';
import type { TaxYear } from '../models/summary';
import { Text } from '../styles';
import { Button } from './Button';
import { Card } from './Card';
import { DateTimeField } from './DateTimeField';
import { Confirm } from './Dialog';

interface MarkFiledProps {
  year: TaxYear;
  likelyDate: string;
  onClose: () => void;
}

/** Its children are what the user should know first. */
export function MarkFiledDialog({
  year,
  likelyDate,
  onClose,
  children,
}: PropsWithChildren<MarkFiledProps>) {
  const { t } = useTranslation();
  const { filing } = useStores();
  const { perform, busy } = useAction();
  const [instant, setInstant] = useState(instantOn(likelyDate));
  const [error, setError] = useState<DateError>();

  async function mark() {
    const outcome = await perform(() =>
      filing.markFiled(year, instant && indiaDate(instant)),
    );
    if (outcome?.status === 'invalid') {
      setError(outcome.errors.filedOn);
    } else if (outcome?.status === 'done') {
      onClose();
      showToast({ text: t('filing.filed.marked', { year: yearLabel(year) }) });
    }
  }

  return (
    <Confirm
      title={t('filing.filed.mark')}
      message={t('filing.filed.markText')}
      confirmLabel={t('filing.filed.confirm')}
      busy={busy}
      onConfirm={mark}
      onClose={onClose}>
      {children}
      <DateTimeField
        mode='date'
        label={t('filing.filed.date')}
        value={instant}
        onChange={picked => {
          setInstant(picked);
          setError(undefined);
        }}
        error={error && dateErrorText(error, firstDateOf(year + 1))}
      />
    </Confirm>
  );
}

/** For a year whose return was due before the user began. */
export function DidYouFile({ dues: { year, returnDue } }: { dues: Dues }) {
  const { t } = useTranslation();
  const { filing } = useStores();
  const { perform } = useAction();
  const [isMarking, setMarking] = useState(false);
  return (
    <Card className='gap-2'>
      <Text role='heading' size={16} font='bold'>
        {t('filing.filed.question')}
      </Text>
      <Text tone='muted'>
        {t('filing.filed.questionText', {
          year: yearLabel(year),
          date: dateText(returnDue),
        })}
      </Text>
      <View className='mt-1 flex-row flex-wrap gap-2'>
        <Button
          className='max-w-full grow'
          label={t('filing.filed.yes')}
          onPress={() => setMarking(true)}
        />
        <Button
          kind='secondary'
          className='max-w-full grow'
          label={t('filing.filed.no')}
          onPress={() => perform(() => filing.markUnfiled(year))}
        />
      </View>
      {isMarking ? (
        <MarkFiledDialog
          year={year}
          likelyDate={returnDue}
          onClose={() => setMarking(false)}
        />
      ) : null}
    </Card>
  );
}

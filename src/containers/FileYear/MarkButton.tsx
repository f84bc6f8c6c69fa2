import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { MarkFiledDialog } from '../../components/MarkFiled';
import { Notice } from '../../components/Notice';
import { yearLabel } from '../../core/calendar';
import { firstDateOf, type Dues } from '../../core/filing';
import { hasSample } from '../../core/import/sample';
import { useChecks } from '../../hooks/useChecks';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useLedger, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { counted } from '../../i18n/counted';
import { dateText } from '../../i18n/filingText';

export function MarkButton({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const { year, filed, balance, mayBeFiled } = dues;
  const { filing } = useStores();
  const { edit } = useTradeEdit();
  const { rupeesOf } = useHideableAmounts();
  const { count } = useChecks({ year });
  const today = useToday();
  const [isMarking, setMarking] = useState(false);
  const isSample = useLedger(ledger => hasSample(ledger.tables));
  const firstDate = firstDateOf(year + 1);
  // The mark would outlast the sample, and stop a real return's reminder.
  const whyNot = isSample
    ? t('filing.filed.notSample')
    : today < firstDate &&
      t('filing.filed.notYet', { date: dateText(firstDate) });

  const unmark = () =>
    edit(
      () => filing.markUnfiled(year),
      t('filing.filed.unmarked', { year: yearLabel(year) }),
    );
  const unfinished = [
    count > 0 && t('filing.year.openChecks', counted(count)),
    !balance.isZero() &&
      !mayBeFiled &&
      t('filing.year.unpaid', { amount: rupeesOf(balance) }),
  ].filter(Boolean);

  return (
    <>
      <Button
        kind='secondary'
        label={t(filed ? 'filing.filed.unmark' : 'filing.filed.mark')}
        disabled={!filed && Boolean(whyNot)}
        onPress={filed ? unmark : () => setMarking(true)}
      />
      {whyNot ? <Footnote>{whyNot}</Footnote> : null}
      {isMarking ? (
        <MarkFiledDialog
          year={year}
          likelyDate={mayBeFiled ? dues.returnDue : today}
          onClose={() => setMarking(false)}>
          {unfinished.length > 0 ? (
            <Notice text={unfinished.join(' ')} />
          ) : null}
        </MarkFiledDialog>
      ) : null}
    </>
  );
}

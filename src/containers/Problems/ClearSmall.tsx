import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Dialog';
import { formatInr } from '../../core/format';
import {
  missingBuy,
  SMALL_STAKE_INR,
  smallProblems,
  totalAtStake,
  type RankedProblem,
} from '../../core/tax';
import { useWork } from '../../hooks/useWork';
import { counted } from '../../i18n/counted';
import { useFix } from './useFix';

export function ClearSmall({
  problems,
}: {
  problems: readonly RankedProblem[];
}) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { fix, busy, isCovered } = useFix(() => setAsking(false));
  const small =
    useWork(useCallback(() => smallProblems(problems), [problems])) ?? [];
  const title = t('tax.problems.clearSmall', counted(small.length));
  return small.length === 0 ? null : (
    <>
      <Button
        kind='secondary'
        icon='broom'
        label={title}
        onPress={() => setAsking(true)}
      />
      {asking && !isCovered ? (
        <Confirm
          title={title}
          message={t('tax.problems.clearSmallText', {
            limit: formatInr(SMALL_STAKE_INR, { precision: 'trim' }),
            total: formatInr(totalAtStake(small)),
          })}
          confirmLabel={t('tax.problems.clearSmallConfirm')}
          busy={busy}
          onConfirm={() => fix(small.map(missingBuy))}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

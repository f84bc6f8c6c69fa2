import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SkeletonRows } from '../../components/Skeleton';
import { SMALL_TAX_INR } from '../../core/checks';
import { formatInr } from '../../core/format';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { CheckScope } from '../../models/checks';
import type { Turn } from '../../stores/ledger';
import { Text } from '../../styles';
import { Effects } from './Effects';
import { Panel } from './Suggestion';
import { useFix } from './useFix';

interface SmallDialogProps extends CheckScope {
  count: number;
  onShowEach: () => void;
  onClose: () => void;
}

/** Clears the small ones together. */
export function SmallDialog({
  year,
  coinId,
  count,
  onShowEach,
  onClose,
}: SmallDialogProps) {
  const { t } = useTranslation();
  const { checks } = useStores();
  const { save, busy } = useFix();
  const { value, isCurrent } = useLedgerRead(
    useCallback(
      (turn: Turn) => checks.previewSmall(turn, { year, coinId }),
      [checks, coinId, year],
    ),
  );
  const cleared = isCurrent && value?.status === 'clears' ? value : undefined;
  const left = count - (cleared?.count ?? 0);
  const clear = async () =>
    (await save(() => checks.clearSmall({ year, coinId }))) && onClose();
  return (
    <Dialog
      title={t('checks.small.title', counted(count))}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('checks.small.confirm')}
            disabled={!cleared}
            busy={busy}
            onPress={clear}
          />
          <Button
            kind='secondary'
            label={t('checks.small.show')}
            onPress={onShowEach}
          />
        </>
      }>
      <Text>
        {t('checks.small.text', {
          limit: formatInr(SMALL_TAX_INR, { precision: 'trim' }),
        })}
      </Text>
      {isCurrent ? (
        <Panel>
          {cleared ? <Effects {...cleared.effects} /> : null}
          {left > 0 ? (
            <Text>{t('checks.small.left', counted(left))}</Text>
          ) : null}
        </Panel>
      ) : (
        <SkeletonRows count={1} />
      )}
    </Dialog>
  );
}

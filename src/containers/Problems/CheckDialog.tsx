import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { isTradeCheck, type ListedCause } from '../../core/checks';
import { useStores } from '../../hooks/useStores';
import { checkText } from '../../i18n/checksText';
import type { Check } from '../../models/checks';
import { Text } from '../../styles';
import { Causes } from './Causes';
import { FixDialog } from './FixDialog';
import { Panel, Suggestion } from './Suggestion';
import { useFix } from './useFix';
import { useLead } from './useLead';

interface CheckDialogProps {
  check: Check;
  /** Its likeliest cause has been turned down already. */
  startsAtCauses?: boolean;
  onClose: () => void;
}

export function CheckDialog({
  check,
  startsAtCauses = false,
  onClose,
}: CheckDialogProps) {
  const [wantsCauses, setWantsCauses] = useState(startsAtCauses);
  const [cause, setCause] = useState<ListedCause>();
  const { lead, isLooking } = useLead(check, wantsCauses ? 'never' : 'now');
  const { title, detail } = checkText(check);

  if (cause && isTradeCheck(check)) {
    return (
      <FixDialog
        check={check}
        cause={cause}
        onBack={() => setCause(undefined)}
        onDone={onClose}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{detail}</Text>
      {isTradeCheck(check) && !lead && !isLooking ? (
        <Causes check={check} onPick={setCause} onDone={onClose} />
      ) : (
        <Suggestion
          check={check}
          onSomethingElse={() => setWantsCauses(true)}
          onDone={onClose}
        />
      )}
    </Dialog>
  );
}

/** One that was marked as checked, with the way back. */
export function MarkedDialog({ check, onClose }: CheckDialogProps) {
  const { t } = useTranslation();
  const { checks } = useStores();
  const { save, busy } = useFix();
  const { title, detail } = checkText(check);
  const unmark = async () =>
    (await save(() => checks.unmark(check), t('checks.unmarked'))) && onClose();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('checks.unmark')} busy={busy} onPress={unmark} />
      }>
      <Text>{detail}</Text>
      <Panel>
        <Text tone='muted'>{t(`checks.why.${check.kind}`)}</Text>
      </Panel>
    </Dialog>
  );
}

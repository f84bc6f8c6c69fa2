import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { isTradeCheck } from '../../core/checks';
import { useStores } from '../../hooks/useStores';
import type { Check, OutsideCheck } from '../../models/checks';
import { Text } from '../../styles';
import { Effects } from './Effects';
import { leadText } from './leadText';
import { useFix } from './useFix';
import { useLead } from './useLead';

export function Panel({ children }: PropsWithChildren) {
  return <View className='gap-1 rounded-lg bg-canvas p-3'>{children}</View>;
}

function GoButton({ to, onGo }: { to: OutsideCheck; onGo?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function go() {
    onGo?.();
    switch (to.kind) {
      case 'left_out':
      case 'possible_duplicate':
        return navigation.navigate('LeftOut', { batchId: to.batchId });
      case 'missing_file':
      case 'missing_tds':
        return navigation.navigate('Import');
      case 'tds_in_26as':
        return navigation.navigate('Form26as', { year: to.year });
    }
  }
  return (
    <Button className='grow' label={t(`checks.go.${to.kind}`)} onPress={go} />
  );
}

export function MarkButton({
  check,
  onDone,
}: {
  check: Check;
  onDone?: () => void;
}) {
  const { t } = useTranslation();
  const { checks } = useStores();
  const { save, busy } = useFix();
  return (
    <Button
      kind='secondary'
      className='grow'
      label={t('checks.mark')}
      busy={busy}
      onPress={async () =>
        (await save(() => checks.mark(check), t('checks.marked'))) && onDone?.()
      }
    />
  );
}

const BUTTONS = 'flex-row flex-wrap gap-2';

interface SuggestionProps {
  check: Check;
  onSomethingElse: () => void;
  /** After it is settled, or another screen opens. */
  onDone?: () => void;
}

/** What to do about a thing to check: its likeliest cause, or its own screen. */
export function Suggestion({
  check,
  onSomethingElse,
  onDone,
}: SuggestionProps) {
  const { t } = useTranslation();
  const { checks } = useStores();
  const { lead, isLooking } = useLead(check);
  const { save, busy } = useFix();
  const why = <Text tone='muted'>{t(`checks.why.${check.kind}`)}</Text>;

  if (!isTradeCheck(check)) {
    return (
      <>
        <Panel>{why}</Panel>
        <View className={BUTTONS}>
          <GoButton to={check} onGo={onDone} />
          <MarkButton check={check} onDone={onDone} />
        </View>
      </>
    );
  }
  if (!lead) {
    return (
      <>
        <Panel>{why}</Panel>
        <Button
          label={t(isLooking ? 'checks.looking' : 'checks.explain')}
          busy={isLooking}
          onPress={onSomethingElse}
        />
      </>
    );
  }
  const { ask, because } = leadText(lead);
  return (
    <>
      <Panel>
        <Text font='bold'>{ask}</Text>
        <Text size={12} tone='muted'>
          {because}
        </Text>
        {lead.fix ? <Effects {...lead.effects} /> : null}
      </Panel>
      <View className={BUTTONS}>
        {lead.fix ? (
          <Button
            className='grow'
            label={t('checks.accept')}
            busy={busy}
            onPress={async () =>
              (await save(() => checks.fix(check, lead.fix))) && onDone?.()
            }
          />
        ) : (
          <GoButton to={lead.unfinished} onGo={onDone} />
        )}
        <Button
          kind='secondary'
          className='grow'
          label={t('checks.somethingElse')}
          onPress={onSomethingElse}
        />
      </View>
    </>
  );
}

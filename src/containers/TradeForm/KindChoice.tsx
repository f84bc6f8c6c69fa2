import { useTranslation } from 'react-i18next';
import { Chips, Segmented } from '../../components/Choice';
import {
  entryKindOf,
  groupOfKind,
  kindsIn,
  TRADE_GROUPS,
  withKind,
  type EntryKind,
  type TradeGroup,
} from '../../core/trades';
import { Text } from '../../styles';
import type { FormPart } from './controls';

type Finer = Exclude<EntryKind, 'buy' | 'sell' | 'swap'>;

export function KindChoice({ form }: FormPart) {
  const { t } = useTranslation();
  const kind = entryKindOf(form.values);
  const group = groupOfKind(kind);
  const choose = (chosen: EntryKind) =>
    form.setValues(withKind(form.values, chosen));

  function chooseGroup(chosen: TradeGroup) {
    const first = entryKindOf(form.initialValues);
    if (chosen !== group) {
      void choose(groupOfKind(first) === chosen ? first : kindsIn(chosen)[0]!);
    }
  }

  return (
    <>
      <Segmented
        label={t('common.field.type')}
        options={TRADE_GROUPS.map(value => ({
          value,
          label: t(`trades.group.${value}`),
        }))}
        value={group}
        onChange={chooseGroup}
      />
      {group === 'move' || group === 'received' || group === 'given' ? (
        <Chips
          label={t(`trades.form.kindOf.${group}`)}
          options={kindsIn(group).map(value => ({
            value,
            label: t(`trades.kind.${value as Finer}`),
          }))}
          value={kind}
          onChange={choose}
        />
      ) : null}
      {kind === 'buy' || kind === 'sell' ? null : (
        <Text size={12} tone='muted'>
          {t(`trades.kindHint.${kind}`)}
        </Text>
      )}
    </>
  );
}

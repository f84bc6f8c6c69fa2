import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chips } from '../../components/Choice';
import { DiscardDialog } from '../../components/Discard';
import { RateDialog, RateRow } from '../../components/RateRow';
import { Screen, Stack } from '../../components/Screen';
import { ShowMore } from '../../components/ShowMore';
import { ZoneChoices } from '../../components/ZoneChoices';
import {
  firstStatus,
  hasOwnRate,
  isWorthKeeping,
  withLink,
  withRate,
  type Matching,
  type RateGroup,
  type ReadTable,
} from '../../core/import';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportPreview } from '../../stores/imports';
import { EntryRow } from './EntryRow';
import {
  itemsOf,
  listingsOf,
  tablesAboveRows,
  type Item,
  type Listing,
} from './items';
import { Notices } from './Notices';
import { Columns, FileProblems } from './reading';
import { UnlistedCoin } from './UnlistedCoin';
import type { ImportFlow } from './useImportFlow';

const ROWS_AT_ONCE = 1000;

export function Preview({
  flow,
  preview,
}: {
  flow: ImportFlow;
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform } = useAction();
  const { counts, choices, reading } = preview;
  const [chosen, setChosen] = useState<Listing>();
  const [editing, setEditing] = useState<RateGroup>();
  const listing = chosen ?? firstStatus(counts);
  const [mostRows, setMostRows] = useState(ROWS_AT_ONCE);
  const items = useMemo(
    () => itemsOf(preview, listing, mostRows),
    [preview, listing, mostRows],
  );
  const list = useRef<FlashListRef<Item>>(null);
  const guard = useLeaveGuard(isWorthKeeping(choices));

  async function saveMatching(header: string[], matching: Matching) {
    const outcome = await perform(() => imports.saveMatching(header, matching));
    if (outcome?.status === 'done') {
      showToast({ text: t('imports.matchSaved') });
    }
  }

  function changeRate(group: RateGroup, rate?: string) {
    setEditing(undefined);
    flow.choose(withRate(choices, group, rate));
  }

  function seeRates() {
    setChosen('rates');
    void list.current?.scrollToIndex({ index: 0, viewPosition: 0.5 });
  }

  const cardFor = (table: ReadTable) => (
    <Columns
      key={table.key}
      table={table}
      choices={choices}
      onChoices={flow.choose}
      onSave={saveMatching}
    />
  );

  const renderRow = (item: Item) =>
    'entry' in item ? (
      <EntryRow {...item} namesFile={reading.tables.length > 1} />
    ) : 'rate' in item ? (
      <RateRow group={item.rate} onPress={() => setEditing(item.rate)} />
    ) : 'ticker' in item ? (
      <UnlistedCoin
        ticker={item.ticker}
        isLinked={choices.links?.[item.ticker] !== undefined}
        onLink={coinId => flow.choose(withLink(choices, item.ticker, coinId))}
      />
    ) : (
      <View className='p-2'>{cardFor(item.card)}</View>
    );

  const header = (
    <Stack>
      <FileProblems
        problems={reading.problems}
        choices={choices}
        onChoices={flow.choose}
      />
      <Notices preview={preview} onSeeRates={seeRates} />
      {tablesAboveRows(preview).map(cardFor)}
      <ZoneChoices
        files={preview.files.map(({ summary }) => summary)}
        onChange={(offset, preset) =>
          flow.choose({
            ...choices,
            offsets: { ...choices.offsets, [preset]: offset },
          })
        }
      />
      <Chips
        label={t('imports.show')}
        options={listingsOf(preview).map(([value, count]) => ({
          value,
          label: t(`imports.list.${value}`, counted(count)),
        }))}
        value={listing}
        onChange={setChosen}
      />
      {items.length === 0 ? <Footnote>{t('imports.noRows')}</Footnote> : null}
    </Stack>
  );

  return (
    <Screen
      title={t('imports.preview')}
      actions={
        <Button
          kind='link'
          label={t('imports.pickAgain')}
          onPress={() => guard.askBefore(flow.restart)}
        />
      }
      footer={
        <Button
          label={
            counts.new > 0
              ? t('imports.confirm', counted(counts.new))
              : t('imports.confirmNothingNew')
          }
          disabled={preview.passesSizeLimit}
          busy={flow.busy}
          onPress={() => flow.confirm(preview)}
        />
      }>
      <CardList
        ref={list}
        data={items}
        renderRow={renderRow}
        getItemType={item => Object.keys(item)[0]}
        ListHeaderComponent={header}
        ListFooterComponent={
          <ShowMore
            onPress={
              items.length === mostRows
                ? () => setMostRows(mostRows * 2)
                : undefined
            }
          />
        }
      />
      {editing ? (
        <RateDialog
          group={editing}
          onUse={rate => changeRate(editing, rate)}
          onClear={
            hasOwnRate(choices, editing) ? () => changeRate(editing) : undefined
          }
          onClose={() => setEditing(undefined)}
        />
      ) : null}
      {guard.isAsking ? (
        <DiscardDialog onDiscard={guard.discard} onKeep={guard.stay} />
      ) : null}
    </Screen>
  );
}

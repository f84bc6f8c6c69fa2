import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { Screen } from '../../components/Screen';
import type { MoversChoice } from '../../core/market/movers';
import { Movers } from './Movers';
import { MoversControls } from './MoversControls';
import { Search } from './Search';
import { Top } from './Top';
import { Trending } from './Trending';

const LISTS = ['top', 'trending', 'movers'] as const;

export default function Market() {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const [list, setList] = useState<(typeof LISTS)[number]>('top');
  const [pages, setPages] = useState(1);
  const [choice, setChoice] = useState<MoversChoice>({
    side: 'gainers',
    window: '24h',
    pool: 'top250',
  });

  return (
    <Screen
      title={t('common.tabs.Market')}
      leave='tab'
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'market.search.close' : 'market.search.open')}
          onPress={() => setIsSearching(!isSearching)}
        />
      }>
      {isSearching ? (
        <Search />
      ) : (
        <>
          <View className='gap-1 bg-surface px-4 pb-2'>
            <Segmented
              label={t('market.lists.label')}
              options={LISTS.map(value => ({
                value,
                label: t(`market.lists.${value}`),
              }))}
              value={list}
              onChange={setList}
            />
            {list === 'movers' && (
              <MoversControls choice={choice} onChange={setChoice} />
            )}
          </View>
          {list === 'top' && <Top pages={pages} onPages={setPages} />}
          {list === 'trending' && <Trending />}
          {list === 'movers' && <Movers choice={choice} onChange={setChoice} />}
        </>
      )}
    </Screen>
  );
}

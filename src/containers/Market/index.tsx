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
import { Watchlist } from './Watchlist';

const LISTS = ['top', 'trending', 'movers'] as const;

export default function Market() {
  const { t } = useTranslation();
  const [view, setView] = useState<'lists' | 'watchlist' | 'search'>('lists');
  const [list, setList] = useState<(typeof LISTS)[number]>('top');
  const [pages, setPages] = useState(1);
  const [choice, setChoice] = useState<MoversChoice>({
    side: 'gainers',
    window: '24h',
    pool: 'top250',
  });

  const toggle = (
    name: 'watchlist' | 'search',
    icon: 'star-outline' | 'magnify',
  ) => (
    <IconButton
      icon={view === name ? 'close' : icon}
      label={t(view === name ? `market.${name}.close` : `market.${name}.open`)}
      onPress={() => setView(view === name ? 'lists' : name)}
    />
  );

  return (
    <Screen
      title={t(
        view === 'watchlist' ? 'market.watchlist.title' : 'common.tabs.Market',
      )}
      leave='tab'
      actions={
        <>
          {toggle('watchlist', 'star-outline')}
          {toggle('search', 'magnify')}
        </>
      }>
      {view === 'search' && <Search />}
      {view === 'watchlist' && <Watchlist />}
      {view === 'lists' && (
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

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { mayHaveMore, topPages } from '../../core/market/quotes';
import { useMarket, usePoll } from '../../hooks/usePoll';
import { useStores } from '../../hooks/useStores';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';

interface TopProps {
  pages: number;
  onPages: (pages: number) => void;
}

export function Top({ pages, onPages }: TopProps) {
  const { t } = useTranslation();
  const { market } = useStores();
  const top = useMarket(state => state.top);
  const laterPages = useMarket(state => state.laterPages);
  const list = useMemo(
    () => topPages({ top, laterPages }, pages),
    [laterPages, pages, top],
  );
  const poll = usePoll(['top', pages], () => market.refreshTop(pages));
  const isGrowing = pages > 1 && poll.isPending;
  return (
    <CoinList
      quotes={list?.quotes}
      fetchedAt={list?.fetchedAt}
      poll={poll}
      caption={t('market.top.caption')}
      about={{ title: t('market.lists.top'), text: [t('market.top.about')] }}
      renderRow={quote => <CoinRow quote={quote} />}
      footer={
        (isGrowing || (list && mayHaveMore(list.quotes, pages))) && (
          <Button
            kind='secondary'
            label={t('market.top.more')}
            busy={isGrowing}
            onPress={() => onPages(pages + 1)}
          />
        )
      }
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { mayHaveMore } from '../../core/market/quotes';
import { useMarket, usePoll } from '../../hooks/usePoll';
import { useStores } from '../../hooks/useStores';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';

export function Top() {
  const { t } = useTranslation();
  const { market } = useStores();
  const [pages, setPages] = useState(1);
  const list = useMarket(state => state.top);
  const poll = usePoll(['top', pages], () => market.refreshTop(pages));
  const isGrowing = pages > 1 && poll.isPending;
  return (
    <CoinList
      quotes={list?.quotes}
      fetchedAt={list?.fetchedAt}
      poll={poll}
      caption={<Footnote>{t('market.top.caption')}</Footnote>}
      renderRow={quote => <CoinRow quote={quote} place={quote.rank} />}
      footer={
        (isGrowing || (list && mayHaveMore(list.quotes, pages))) && (
          <Button
            kind='secondary'
            label={t('market.top.more')}
            busy={isGrowing}
            onPress={() => setPages(pages + 1)}
          />
        )
      }
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnlisted, unlistedCoinId } from '../core/coins';
import { useListedMatch } from '../hooks/useCoinSearch';
import { useLedger, useStores } from '../hooks/useStores';
import { useTradeEdit } from '../hooks/useTradeEdit';
import type { Coin } from '../models/market';
import { Confirm } from './Dialog';
import { Notice } from './Notice';

interface OnLinked {
  onLinked?: (listedId: string) => void;
}

/** Offers to link the ledger's unlisted coin of this ticker, if it has one. */
export function LinkOffer({ listed, onLinked }: OnLinked & { listed: Coin }) {
  const { t } = useTranslation();
  const { trades } = useStores();
  const { edit, busy } = useTradeEdit();
  const [asking, setAsking] = useState(false);
  const unlistedId = unlistedCoinId(listed.symbol);
  const inLedger = useLedger(ledger => ledger.coins.has(unlistedId));
  const names = { symbol: listed.symbol, name: listed.name };

  async function link() {
    const linked = await edit(
      () => trades.link(unlistedId, listed.coinId),
      t('trades.link.linked', names),
    );
    setAsking(false);
    if (linked) {
      onLinked?.(listed.coinId);
    }
  }

  return inLedger && !isUnlisted(listed.coinId) ? (
    <>
      <Notice
        icon='link-variant'
        title={t('trades.link.title', names)}
        text={t('trades.link.hint', names)}
        action={{
          label: t('trades.link.action'),
          onPress: () => setAsking(true),
        }}
      />
      {asking ? (
        <Confirm
          title={t('trades.link.confirmTitle', names)}
          message={t('trades.link.confirmHint')}
          confirmLabel={t('trades.link.confirm')}
          busy={busy}
          onConfirm={link}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  ) : null;
}

/** Offers an unlisted coin its best-ranked listed match. Nothing for other coins. */
export function LinkCoin({ coinId, onLinked }: OnLinked & { coinId: string }) {
  const ticker = useLedger(ledger =>
    isUnlisted(coinId) ? ledger.coins.get(coinId)?.symbol : undefined,
  );
  const listed = useListedMatch(ticker ?? '');
  return listed ? <LinkOffer listed={listed} onLinked={onLinked} /> : null;
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useListedMatch } from '../../hooks/useCoinSearch';

interface UnlistedCoinProps {
  ticker: string;
  isLinked: boolean;
  /** With no coin, the link is taken back. */
  onLink: (coinId?: string) => void;
}

/** Offers the best-ranked listed coin for a ticker that is not known. */
export function UnlistedCoin({ ticker, isLinked, onLink }: UnlistedCoinProps) {
  const { t } = useTranslation();
  const match = useListedMatch(ticker);
  return match ? (
    <Row
      title={ticker}
      subtitle={t(`imports.unlisted.${isLinked ? 'linked' : 'offer'}`, {
        name: match.name,
      })}
      trailing={
        <Button
          kind='tinted'
          label={t(`imports.unlisted.${isLinked ? 'reject' : 'accept'}`, {
            ticker,
          })}
          onPress={() => onLink(isLinked ? undefined : match.coinId)}
        />
      }
    />
  ) : (
    <Row title={ticker} subtitle={t('imports.unlisted.hint')} />
  );
}

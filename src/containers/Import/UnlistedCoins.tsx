import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup, SectionTitle } from '../../components/Card';
import { Row } from '../../components/Row';
import { useListedMatch } from '../../hooks/useCoinSearch';

interface CoinProps {
  links?: Record<string, string>;
  onChange: (links: Record<string, string>) => void;
}

function UnlistedCoin({
  ticker,
  links = {},
  onChange,
}: CoinProps & { ticker: string }) {
  const { t } = useTranslation();
  const match = useListedMatch(ticker);
  if (!match) {
    return <Row title={ticker} subtitle={t('imports.unlisted.hint')} />;
  }
  const { [ticker]: linked, ...others } = links;
  return (
    <Row
      title={ticker}
      subtitle={t(`imports.unlisted.${linked ? 'linked' : 'offer'}`, {
        name: match.name,
      })}
      trailing={
        <Button
          kind='tinted'
          label={t(`imports.unlisted.${linked ? 'reject' : 'accept'}`, {
            ticker,
          })}
          onPress={() =>
            onChange(linked ? others : { ...others, [ticker]: match.coinId })
          }
        />
      }
    />
  );
}

// The rest can be linked from their own screens after the import.
const MOST_OFFERED = 30;

/** Offers the best-ranked listed coin for each ticker that is not known. */
export function UnlistedCoins({
  tickers,
  ...props
}: CoinProps & { tickers: string[] }) {
  const { t } = useTranslation();
  return tickers.length === 0 ? null : (
    <>
      <SectionTitle>{t('imports.unlisted.title')}</SectionTitle>
      <RowGroup>
        {tickers.slice(0, MOST_OFFERED).map(ticker => (
          <UnlistedCoin key={ticker} ticker={ticker} {...props} />
        ))}
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import {
  formatInr,
  formatPercent,
  HIDDEN_RUPEES,
  NO_VALUE,
  type RupeeStyle,
} from '../core/format';
import { directionOf } from '../core/market/format';
import type { Decimal } from '../core/money';
import { useSettings } from '../hooks/useStores';
import { Text, type TextSize, type Tone } from '../styles';

export interface MoneyProps extends RupeeStyle {
  /** Null is drawn as a dash. */
  amount: Decimal | null;
  size?: TextSize;
  /** A signed amount takes the colour of its sign. */
  tone?: Tone;
  testID?: string;
}

function toneOfSign(amount: Decimal | null): Tone {
  if (!amount || amount.isZero()) {
    return 'ink';
  }
  return amount.isNegative() ? 'loss' : 'gain';
}

/** Rupees in a bold serif, with lighter decimals. */
export function Money({
  amount,
  size = 16,
  tone,
  signed,
  precision,
  testID,
}: MoneyProps) {
  const text = amount ? formatInr(amount, { signed, precision }) : NO_VALUE;
  const [whole, fraction] = text.split('.');

  const shownTone = tone ?? (signed ? toneOfSign(amount) : 'ink');
  return (
    <Text testID={testID} size={size} font='money' tone={shownTone}>
      {whole}
      {fraction ? (
        <Text
          size={size}
          font='moneyLight'
          tone={shownTone === 'ink' ? 'muted' : shownTone}>
          {`.${fraction}`}
        </Text>
      ) : null}
    </Text>
  );
}

function HiddenAmount({ size = 16, testID }: MoneyProps) {
  const { t } = useTranslation();
  return (
    <Text
      testID={testID}
      role='img'
      aria-label={t('common.hidden')}
      size={size}
      font='money'>
      {HIDDEN_RUPEES}
    </Text>
  );
}

/** The user's own money, which the eye hides. */
export function Amount(props: MoneyProps) {
  const hidden = useSettings(settings => settings.hideAmounts);
  return hidden ? <HiddenAmount {...props} /> : <Money {...props} />;
}

/** A change in percent, with an arrow as well as a colour. */
export function Change({
  percent,
  size = 12,
}: {
  percent: number | null;
  size?: TextSize;
}) {
  const { t } = useTranslation();
  const direction = directionOf(percent ?? 0);
  if (percent === null || direction === 'flat') {
    return (
      <Text size={size} tone='muted'>
        {percent === null ? NO_VALUE : formatPercent(0)}
      </Text>
    );
  }
  const shown = formatPercent(percent);
  const rose = direction === 'up';
  return (
    <Text
      role='img'
      aria-label={t(rose ? 'common.up' : 'common.down', { percent: shown })}
      size={size}
      tone={rose ? 'gain' : 'loss'}>
      {`${rose ? '▲' : '▼'} ${shown}`}
    </Text>
  );
}

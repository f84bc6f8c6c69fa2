import { useTranslation } from 'react-i18next';
import {
  formatInr,
  formatPercent,
  NO_VALUE,
  type RupeeStyle,
} from '../core/format';
import type { Decimal } from '../core/money';
import { Text, type TextSize, type Tone } from '../styles';

interface MoneyProps extends RupeeStyle {
  /** Null is drawn as a dash. */
  amount: Decimal | null;
  size?: TextSize;
  /** A signed amount takes the colour of its sign. */
  tone?: Tone;
  hidden?: boolean;
  testID?: string;
}

// Past this many characters, a headline figure would not fit a small phone.
const LONGEST_AT_36 = 13;
const LONGEST_AT_28 = 17;

function fittedSize(size: TextSize, { length }: string): TextSize {
  if (size < 36 || length <= LONGEST_AT_36) {
    return size;
  }
  return length <= LONGEST_AT_28 ? 28 : 20;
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
  hidden,
  signed,
  precision,
  testID,
}: MoneyProps) {
  const { t } = useTranslation();
  if (hidden) {
    return (
      <Text
        testID={testID}
        role='img'
        aria-label={t('common.hidden')}
        size={size}
        font='money'>
        ₹••••
      </Text>
    );
  }
  const text = amount ? formatInr(amount, { signed, precision }) : NO_VALUE;
  const [whole, fraction] = text.split('.');
  const shownSize = fittedSize(size, text);
  const shownTone = tone ?? (signed ? toneOfSign(amount) : 'ink');
  return (
    <Text
      testID={testID}
      size={shownSize}
      font='money'
      tone={shownTone}
      maxFontSizeMultiplier={size > 20 ? 1.2 : undefined}>
      {whole}
      {fraction ? (
        <Text
          size={shownSize}
          font='moneyLight'
          tone={shownTone === 'ink' ? 'muted' : shownTone}>
          .{fraction}
        </Text>
      ) : null}
    </Text>
  );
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
  if (!percent) {
    return (
      <Text size={size} tone='muted'>
        {percent === null ? NO_VALUE : formatPercent(0)}
      </Text>
    );
  }
  const shown = formatPercent(percent);
  const rose = percent > 0;
  return (
    <Text
      role='img'
      aria-label={t(rose ? 'common.up' : 'common.down', { percent: shown })}
      size={size}
      tone={rose ? 'gain' : 'loss'}>
      {rose ? '▲' : '▼'} {shown}
    </Text>
  );
}

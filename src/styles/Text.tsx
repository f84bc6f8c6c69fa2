import { clsx } from 'clsx';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const SIZES = {
  12: 'text-[12px] leading-[17px]',
  14: 'text-[14px] leading-[20px]',
  16: 'text-[16px] leading-[22px]',
  20: 'text-[20px] leading-[28px]',
  28: 'text-[28px] leading-[36px]',
  36: 'text-[36px] leading-[46px]',
};

const FONTS = {
  text: 'font-text',
  strong: 'font-text-strong',
  bold: 'font-text-bold',
  money: 'font-money',
  moneyLight: 'font-money-light',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  gain: 'text-gain',
  loss: 'text-loss',
  surface: 'text-surface',
  'wash-ink': 'text-wash-ink',
  'on-accent': 'text-on-accent',
  white: 'text-white',
};

/** The most that a phone's large text enlarges sizes of 20 and up. */
export const HEADING_SCALE = 1.3;

export type TextSize = keyof typeof SIZES;
export type Tone = Exclude<keyof typeof TONES, 'white'>;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  font?: keyof typeof FONTS;
  tone?: keyof typeof TONES;
}

/** The only way to draw text. A nested one does not inherit, so repeat its size. */
export function Text({
  size = 14,
  font = 'text',
  tone = 'ink',
  className,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={size >= 20 ? HEADING_SCALE : undefined}
      {...props}
      className={clsx(SIZES[size], FONTS[font], TONES[tone], className)}
    />
  );
}

import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { coinName } from '../core/coins';
import type { Coin } from '../models/market';
import { Icon, Text, Touch } from '../styles';
import { CoinBadge } from './CoinBadge';
import { CoinPickerDialog } from './CoinPickerDialog';
import { fieldBox, Labelled } from './Field';

interface CoinPickerProps {
  value: { coinId: string; symbol: string; name?: string } | undefined;
  onChange: (coin: Coin) => void;
  /** Where a form has more than one coin. */
  label?: string;
  error?: string;
}

/** A field that shows the chosen coin and opens the search for another. */
export function CoinPicker({
  value,
  onChange,
  error,
  ...named
}: CoinPickerProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = named.label ?? t('common.field.coinId');
  const name = value && (value.name ?? coinName(value));
  const shown = !value
    ? t('trades.coin.choose')
    : name === value.symbol
    ? name
    : `${name} (${value.symbol})`;
  return (
    <Labelled label={label} error={error}>
      <Touch
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={clsx(fieldBox(error), 'flex-row items-center gap-2')}>
        {value ? (
          <CoinBadge coinId={value.coinId} symbol={value.symbol} />
        ) : null}
        <Text size={16} tone={value ? 'ink' : 'muted'} className='flex-1'>
          {shown}
        </Text>
        <Icon name='menu-down' tone='muted' />
      </Touch>
      {open ? (
        <CoinPickerDialog
          onClose={() => setOpen(false)}
          onPick={coin => {
            setOpen(false);
            onChange(coin);
          }}
        />
      ) : null}
    </Labelled>
  );
}

import type { ComponentProps } from 'react';
import { Money } from '../../components/Money';
import { formatPercent, NO_VALUE } from '../../core/format';
import { useSettings } from '../../hooks/useStores';
import { Text } from '../../styles';

/** Money that follows the Dashboard's choice to hide amounts. */
export function Amount(props: ComponentProps<typeof Money>) {
  const hidden = useSettings(settings => settings.hideAmounts);
  return <Money {...props} hidden={hidden} />;
}

export function Percent({ percent }: { percent: number | null }) {
  return (
    <Text size={16} font='money'>
      {percent === null ? NO_VALUE : formatPercent(percent, 1)}
    </Text>
  );
}

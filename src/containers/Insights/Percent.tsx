import { formatPercent, NO_VALUE } from '../../core/format';
import { Text } from '../../styles';

export function Percent({ percent }: { percent: number | null }) {
  return (
    <Text size={16} font='money'>
      {percent === null ? NO_VALUE : formatPercent(percent, 1)}
    </Text>
  );
}

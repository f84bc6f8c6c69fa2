import { formatCount } from '../core/format';

/** Picks a string's plural by `count`, and fills `{{shown}}` with its grouped digits. */
export const counted = (count: number) => ({
  count,
  shown: formatCount(count),
});

import { useWindowDimensions, View } from 'react-native';
import { formatInr } from '../core/format';
import { HEADING_SCALE } from '../styles';
import { AmountsToggle } from './AmountsToggle';
import { Amount, Money, type MoneyProps } from './Money';

const SIZES = [36, 28] as const;
const SMALLEST = 20;
// A character's mean width in a rupee figure, as a part of the font size.
const CHARACTER_WIDTH = 0.56;
const GUTTERS_AND_EYE = 84;

/** A hero's figure, as large as fits. The user's own money gets the eye beside it. */
export function HeroAmount({
  isPublic,
  withoutEye,
  ...money
}: MoneyProps & { isPublic?: boolean; withoutEye?: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  const length = money.amount ? formatInr(money.amount, money).length : 1;
  const widthAtOne =
    length * CHARACTER_WIDTH * Math.min(fontScale, HEADING_SCALE);
  const size =
    SIZES.find(each => each * widthAtOne <= width - GUTTERS_AND_EYE) ??
    SMALLEST;
  return isPublic ? (
    <Money {...money} size={size} />
  ) : (
    <View className='max-w-full flex-row flex-wrap items-center justify-center'>
      <Amount {...money} size={size} />
      {withoutEye ? null : <AmountsToggle />}
    </View>
  );
}

import type { ViewProps } from 'react-native';
import { View } from 'react-native';

/** react-native-gifted-charts imports the native package at load. */
export function LinearGradient({
  colors,
  style,
  children,
}: ViewProps & { colors: string[] }) {
  const gradient: object = {
    backgroundImage: `linear-gradient(${colors.join(',')})`,
  };
  return <View style={[style, gradient]}>{children}</View>;
}

export default LinearGradient;

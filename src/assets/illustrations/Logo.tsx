import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS } from './logoPaths';

export function Logo({ size = 36 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill="#2F4B5E" />
        <Path d={LOGO_PATHS.heart} fill="#fff" />
        <Path d={LOGO_PATHS.wave} fill="#63D2C9" />
      </Svg>
    </View>
  );
}

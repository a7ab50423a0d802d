import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS } from './logoPaths';
import { PALETTE } from './palette';

export function Logo({ size = 36 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={PALETTE.slate} />
        <Path d={LOGO_PATHS.heart} fill={PALETTE.white} />
        <Path d={LOGO_PATHS.wave} fill={PALETTE.lightTeal} />
      </Svg>
    </View>
  );
}

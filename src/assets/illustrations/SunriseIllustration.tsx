import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';

export function SunriseIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height} hasSun={false}>
      <Path
        d="M120 54V38M86 64l-9-13M154 64l9-13M65 91l-15-6M175 91l15-6"
        stroke={PALETTE.yellow}
        strokeWidth={6}
      />
      <Circle cx={120} cy={110} r={42} fill={PALETTE.yellow} />
      <Path
        d="M36.5 116c30-18 60-6 90 10l40 41.5A86 86 0 0 1 36.5 116Z"
        fill={PALETTE.lightGreen}
      />
      <Path
        d="M48 142c50 2 96-46 156-28A86 86 0 0 1 48 142Z"
        fill={PALETTE.green}
      />
      <Path
        d="M62 158.5c40-20 80 4 126-11a86 86 0 0 1-126 11Z"
        fill={PALETTE.teal}
      />
    </DiscCanvas>
  );
}

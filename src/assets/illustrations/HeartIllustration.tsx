import { Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';
import { Heart } from './shapes';

export function HeartIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Heart x={120} y={98} scale={4.9} />
      <Path d="M70 72q2-14 16-16" stroke={PALETTE.lightRose} strokeWidth={5} />
      <Path
        d="M72 98h22l10-22 18 46 12-34 6 10h28"
        stroke={PALETTE.white}
        strokeWidth={6}
      />
    </DiscCanvas>
  );
}

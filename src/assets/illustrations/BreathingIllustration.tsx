import { Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';
import { Face, Floor, Heart } from './shapes';

export function BreathingIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Path
        d="M50 62h20a7 7 0 1 0-7-7M42 74h34M52 86h14a6 6 0 1 1-6 6M166 72h22a7 7 0 1 0-7-7M170 84h24a6 6 0 1 1-6 6"
        stroke={PALETTE.teal}
        strokeWidth={3}
      />
      <Path
        d="M100 90l-13 30-17 13M140 90l13 30 17 13"
        stroke={PALETTE.skin}
        strokeWidth={11}
      />
      <Path
        d="M103 87l-8 15M137 87l8 15"
        stroke={PALETTE.darkTeal}
        strokeWidth={16}
      />
      <Path
        d="M98 92c0-11 9-17 22-17s22 6 22 17l-2 48h-40Z"
        fill={PALETTE.teal}
      />
      <Rect x={98} y={133} width={44} height={20} rx={6} fill={PALETTE.blue} />
      <Path
        d="M110 141l-32 5 54 8M130 141l32 5-54 8"
        stroke={PALETTE.blue}
        strokeWidth={17}
      />
      <Path
        d="M110 147q10 2 22 7"
        stroke={PALETTE.lightSlate}
        strokeWidth={2}
      />
      <Face x={120} y={50} scale={0.8} />
      <Heart x={120} y={103} scale={0.7} fill={PALETTE.white} />
    </DiscCanvas>
  );
}

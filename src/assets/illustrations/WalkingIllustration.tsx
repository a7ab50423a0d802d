import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';
import { Face, Floor } from './shapes';

export function WalkingIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Path d="M188 120v40" stroke={PALETTE.darkWood} strokeWidth={6} />
      <Circle cx={188} cy={102} r={21} fill={PALETTE.green} />
      <Circle cx={176} cy={115} r={12} fill={PALETTE.green} />
      <Circle cx={200} cy={115} r={12} fill={PALETTE.green} />
      <Path
        d="M48 162c-9-5-12-14-9-22 7 4 10 12 9 22ZM50 162c-2-12 1-22 9-28 3 10-1 20-9 28Z"
        fill={PALETTE.green}
      />
      <Path
        d="M118 70l10 21 19 5"
        stroke={PALETTE.skinShadow}
        strokeWidth={9}
      />
      <Path
        d="M110 108l-7 25-16 18"
        stroke={PALETTE.lightSlate}
        strokeWidth={15}
      />
      <Path d="M82 150l11 9" stroke={PALETTE.grey} strokeWidth={9} />
      <Path d="M113 108l17 20 6 24" stroke={PALETTE.blue} strokeWidth={15} />
      <Path d="M135 158l15-3" stroke={PALETTE.grey} strokeWidth={9} />
      <Path d="M101 72c1-16 28-16 28 1l-4 38h-25Z" fill={PALETTE.teal} />
      <Face x={117} y={39} scale={0.62} hasOpenEyes />
      <Path d="M110 70L93 86l-3 18" stroke={PALETTE.skin} strokeWidth={9} />
      <Path d="M111 69l-8 8" stroke={PALETTE.darkTeal} strokeWidth={13} />
    </DiscCanvas>
  );
}

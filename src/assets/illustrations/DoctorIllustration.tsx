import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Face, Floor } from './shapes';

export function DoctorIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Path
        d="M66 162v-24c0-26 20-38 54-38s54 12 54 38v24Z"
        {...OUTLINED_WHITE}
      />
      <Path d="M104 101h32l-16 50Z" fill={PALETTE.teal} />
      <Path
        d="M103 102l-6 18 23 34 23-34-6-18M120 154v7"
        stroke={PALETTE.outline}
        strokeWidth={2}
      />
      <Face
        x={120}
        y={66}
        scale={1.15}
        hairColor={PALETTE.darkWood}
        hasOpenEyes
      />
      <Path
        d="M101 103c-8 5-11 12-11 22M82 146c-5-12-1-21 8-21s13 9 8 21M139 103c9 6 12 14 12 26"
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Circle
        cx={151}
        cy={135}
        r={7}
        fill={PALETTE.silver}
        stroke={PALETTE.slate}
        strokeWidth={3}
      />
      <Floor />
    </DiscCanvas>
  );
}

import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Floor } from './shapes';

export function DrinksIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Path d="M48 58h40c5 26 0 50-20 50S43 84 48 58Z" {...OUTLINED_WHITE} />
      <Path d="M50 80h36c0 15-6 24-18 24s-18-9-18-24Z" fill={PALETTE.rose} />
      <Path d="M68 109v50M55 160h26" stroke={PALETTE.silver} strokeWidth={4} />
      <Path d="M96 66h52l-6 90q0 6-6 6h-28q-6 0-6-6Z" {...OUTLINED_WHITE} />
      <Path d="M102 88q10-5 20 0t20 0l-4.5 69h-31Z" fill={PALETTE.lightTeal} />
      <Circle cx={115} cy={112} r={3} fill={PALETTE.white} />
      <Circle cx={128} cy={126} r={4} fill={PALETTE.white} />
      <Circle cx={118} cy={142} r={2.5} fill={PALETTE.white} />
      <Circle
        cx={146}
        cy={66}
        r={13}
        fill={PALETTE.paleYellow}
        stroke={PALETTE.yellow}
        strokeWidth={3.5}
      />
      <Path
        d="M146 58v16M138 66h16"
        stroke={PALETTE.yellow}
        strokeWidth={1.5}
      />
      <Path
        d="M192 129h3a9 9 0 0 1 0 19h-5"
        stroke={PALETTE.terracotta}
        strokeWidth={5}
      />
      <Path
        d="M152 122h41v24a16 16 0 0 1-16 16h-9a16 16 0 0 1-16-16Z"
        fill={PALETTE.terracotta}
      />
      <Path
        d="M166 113c-6-8 6-10 0-19M179 113c-6-8 6-10 0-19"
        stroke={PALETTE.grey}
        strokeWidth={3}
      />
    </DiscCanvas>
  );
}

import { Circle, G, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Floor } from './shapes';

export function MedicationIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Rect
        x={62}
        y={62}
        width={70}
        height={100}
        rx={12}
        fill={PALETTE.yellow}
      />
      <Rect x={57} y={42} width={80} height={24} rx={7} {...OUTLINED_WHITE} />
      <Path
        d="M70 49v10M83 49v10M97 49v10M111 49v10M124 49v10"
        stroke={PALETTE.outline}
        strokeWidth={2.5}
      />
      <Path d="M62 86h70v52H62Z" fill={PALETTE.white} />
      <Path d="M97 100v24M85 112h24" stroke={PALETTE.teal} strokeWidth={8} />
      <G transform="rotate(-50 168 108)">
        <Rect
          x={140}
          y={96}
          width={56}
          height={24}
          rx={12}
          {...OUTLINED_WHITE}
        />
        <Path d="M168 96h16a12 12 0 0 1 0 24h-16Z" fill={PALETTE.rose} />
      </G>
      <Circle cx={153} cy={150} r={12} {...OUTLINED_WHITE} />
      <Path d="M147 156l12-12" stroke={PALETTE.silver} strokeWidth={2} />
      <Circle cx={182} cy={151} r={11} fill={PALETTE.teal} />
      <Path d="M175 149l14 4" stroke={PALETTE.paleTeal} strokeWidth={2} />
    </DiscCanvas>
  );
}

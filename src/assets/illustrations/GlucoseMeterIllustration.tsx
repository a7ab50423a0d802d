import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';

export function GlucoseMeterIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Rect
        x={97}
        y={132}
        width={18}
        height={42}
        rx={3}
        fill={PALETTE.yellow}
      />
      <Path d="M106 160v8" stroke={PALETTE.rose} strokeWidth={5} />
      <Rect x={66} y={24} width={80} height={120} rx={24} fill={PALETTE.teal} />
      <Rect
        x={76}
        y={38}
        width={60}
        height={60}
        rx={12}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M95 53c6 9 10 14 10 20a10 10 0 0 1-20 0c0-6 4-11 10-20Z"
        fill={PALETTE.rose}
      />
      <Path d="M112 71l6 6 10-14" stroke={PALETTE.darkTeal} strokeWidth={4} />
      <Circle cx={106} cy={120} r={11} fill={PALETTE.white} />
      <Circle cx={84} cy={120} r={4} fill={PALETTE.lightTeal} />
      <Circle cx={128} cy={120} r={4} fill={PALETTE.lightTeal} />
      <Path
        d="M174 92c13 17 22 28 22 40a22 22 0 0 1-44 0c0-12 9-23 22-40Z"
        fill={PALETTE.rose}
      />
      <Path d="M161 133q1 9 9 12" stroke={PALETTE.paleRose} strokeWidth={3.5} />
    </DiscCanvas>
  );
}

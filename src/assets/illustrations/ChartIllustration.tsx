import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

const READING_POINTS = [
  [64, 62],
  [91, 80],
  [118, 75],
  [146, 101],
  [174, 109],
];

export function ChartIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Rect
        x={44}
        y={42}
        width={152}
        height={110}
        rx={14}
        {...OUTLINED_WHITE}
      />
      <Path
        d="M60 64h120M60 88h120"
        stroke={PALETTE.lightGrey}
        strokeWidth={2}
      />
      <Rect
        x={58}
        y={100}
        width={124}
        height={36}
        rx={6}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M64 62l27 18 27-5 28 26 28 8"
        stroke={PALETTE.rose}
        strokeWidth={4}
      />
      <Path
        d="M64 106l27 8 27-3 28 11 28 4"
        stroke={PALETTE.darkTeal}
        strokeWidth={4}
      />
      {READING_POINTS.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4.5}
          fill={PALETTE.white}
          stroke={PALETTE.rose}
          strokeWidth={3}
        />
      ))}
    </DiscCanvas>
  );
}

import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Floor, Heart } from './shapes';

export function MonitorIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Path
        d="M134 84c14-26 44-24 44 8"
        stroke={PALETTE.grey}
        strokeWidth={4}
      />
      <Rect
        x={148}
        y={96}
        width={56}
        height={66}
        rx={9}
        fill={PALETTE.lightSlate}
      />
      <Ellipse cx={176} cy={98} rx={28} ry={9} fill={PALETTE.grey} />
      <Ellipse cx={176} cy={98} rx={21} ry={5} fill={PALETTE.slate} />
      <Path
        d="M159 120h34M159 129h34"
        stroke={PALETTE.outline}
        strokeWidth={3}
      />
      <Path d="M168 142h16l-8 11Z" fill={PALETTE.lightTeal} />
      <Rect x={42} y={50} width={94} height={112} rx={18} {...OUTLINED_WHITE} />
      <Rect
        x={53}
        y={61}
        width={72}
        height={66}
        rx={10}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M74 73l4-3v19M86 74c1-6 11-5 11 1 0 4-6 8-11 14h12"
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Rect
        x={105}
        y={70}
        width={11}
        height={19}
        rx={5.5}
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Rect
        x={105}
        y={99}
        width={11}
        height={19}
        rx={5.5}
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Circle
        cx={92}
        cy={103.5}
        r={4.5}
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Circle
        cx={92}
        cy={113}
        r={5.3}
        stroke={PALETTE.slate}
        strokeWidth={3.5}
      />
      <Heart x={68} y={110} scale={0.6} />
      <Rect x={70} y={136} width={38} height={16} rx={8} fill={PALETTE.teal} />
    </DiscCanvas>
  );
}

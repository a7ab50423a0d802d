import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Floor, Moon } from './shapes';

export function BedIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height} hasSun={false}>
      <Floor />
      <Moon x={168} y={52} scale={1.5} />
      <Path
        d="M96 62h10L96 74h10M114 40h14l-14 16h14"
        stroke={PALETTE.teal}
        strokeWidth={3.5}
      />
      <Rect x={48} y={122} width={146} height={16} rx={5} {...OUTLINED_WHITE} />
      <Rect
        x={50}
        y={104}
        width={42}
        height={19}
        rx={9.5}
        {...OUTLINED_WHITE}
      />
      <Circle cx={76} cy={100} r={14} fill={PALETTE.skin} />
      <Path
        d="M65 110c-9-8-6-22 5-25 3-1 7-1 10 1-7 4-10 14-8 26Z"
        fill={PALETTE.silver}
      />
      <Path d="M79 95q3 3 6 1" stroke={PALETTE.brown} strokeWidth={1.5} />
      <Path d="M92 106c14-10 34-8 50-4s48-6 48 18v18H92Z" fill={PALETTE.teal} />
      <Rect
        x={88}
        y={100}
        width={15}
        height={38}
        rx={6}
        fill={PALETTE.lightTeal}
      />
      <Rect x={44} y={136} width={152} height={13} rx={3} fill={PALETTE.wood} />
      <Path
        d="M44 86v73M196 114v45"
        stroke={PALETTE.darkWood}
        strokeWidth={9}
      />
    </DiscCanvas>
  );
}

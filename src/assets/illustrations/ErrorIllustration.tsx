import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

export function ErrorIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Rect x={56} y={44} width={128} height={98} rx={18} {...OUTLINED_WHITE} />
      <Rect
        x={70}
        y={58}
        width={100}
        height={54}
        rx={10}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M79 87h14l7-16 9 29 6-13h6"
        stroke={PALETTE.darkTeal}
        strokeWidth={4}
      />
      <Path
        d="M131 87h32"
        stroke={PALETTE.darkTeal}
        strokeWidth={4}
        strokeDasharray="1 9"
      />
      <Path d="M75 127h44" stroke={PALETTE.lightGrey} strokeWidth={7} />
      <Circle cx={174} cy={140} r={25} fill={PALETTE.slate} />
      <Path
        d="M185 143a11.5 11.5 0 1 1-2-10M185 126v9h-9"
        stroke={PALETTE.white}
        strokeWidth={4}
      />
    </DiscCanvas>
  );
}

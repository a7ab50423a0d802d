import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';

export function EmergencyIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Rect
        x={80}
        y={24}
        width={80}
        height={142}
        rx={16}
        fill={PALETTE.lightSlate}
      />
      <Rect
        x={86}
        y={30}
        width={68}
        height={130}
        rx={11}
        fill={PALETTE.white}
      />
      <Path d="M112 38h16" stroke={PALETTE.lightSlate} strokeWidth={4} />
      <Path
        d="M97 66l6-5v26M110 66l6-5v26M126 67c1-9 16-8 16 1 0 6-9 11-16 19h17"
        stroke={PALETTE.slate}
        strokeWidth={4.5}
      />
      <Circle cx={120} cy={125} r={23} fill={PALETTE.red} />
      <Path
        d="M110 113l4-1 4 7-3 4q3 5 7 7l4-3 7 4-1 4c-3 8-30-12-22-22Z"
        fill={PALETTE.white}
      />
      <Path
        d="M172 78q9 17 0 34M184 70q13 25 0 50M68 78q-9 17 0 34M56 70q-13 25 0 50"
        stroke={PALETTE.red}
        strokeWidth={4}
      />
    </DiscCanvas>
  );
}

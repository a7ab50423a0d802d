import { Circle, Ellipse, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

export function PlateIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Path
        d="M34 56v20a8 8 0 0 0 16 0V56M42 56v88M198 100v44"
        stroke={PALETTE.grey}
        strokeWidth={4.5}
      />
      <Path d="M196 56c11 6 14 28 12 48h-12Z" fill={PALETTE.grey} />
      <Circle cx={120} cy={98} r={64} {...OUTLINED_WHITE} />
      <Circle
        cx={120}
        cy={98}
        r={52}
        stroke={PALETTE.lightGrey}
        strokeWidth={2}
      />
      <Path
        d="M98 94V78M98 90l-9-10M98 90l9-10"
        stroke={PALETTE.lightGreen}
        strokeWidth={6}
      />
      <Circle cx={87} cy={75} r={9} fill={PALETTE.green} />
      <Circle cx={98} cy={67} r={11} fill={PALETTE.green} />
      <Circle cx={109} cy={75} r={9} fill={PALETTE.green} />
      <Circle cx={86} cy={108} r={10} fill={PALETTE.red} />
      <Path
        d="M83 104l3 2 3-2M86 106v-4"
        stroke={PALETTE.lightGreen}
        strokeWidth={2}
      />
      <Circle
        cx={104}
        cy={129}
        r={12}
        fill={PALETTE.paleTeal}
        stroke={PALETTE.green}
        strokeWidth={3}
      />
      <Path
        d="M101 126h.1M108 128h.1M103 133h.1"
        stroke={PALETTE.green}
        strokeWidth={2.5}
      />
      <Circle
        cx={108}
        cy={105}
        r={7}
        fill={PALETTE.lightGreen}
        stroke={PALETTE.green}
        strokeWidth={2}
      />
      <Path
        d="M122 82c8-16 24-16 33-4l9-6v21l-9-6c-9 11-25 11-33-5Z"
        fill={PALETTE.terracotta}
      />
      <Path
        d="M136 76q4 6 0 12M144 77q3 5 0 10"
        stroke={PALETTE.white}
        strokeWidth={2}
      />
      <Circle cx={130} cy={80} r={1.6} fill={PALETTE.brown} />
      <Ellipse cx={148} cy={113} rx={13} ry={9} fill={PALETTE.yellow} />
      <Ellipse cx={135} cy={131} rx={12} ry={9} fill={PALETTE.yellow} />
      <Path
        d="M144 111h.1M152 115h.1M131 132h.1M139 129h.1"
        stroke={PALETTE.darkWood}
        strokeWidth={2}
      />
    </DiscCanvas>
  );
}

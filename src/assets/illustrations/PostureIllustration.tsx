import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

export function PostureIllustration({ height }: IllustrationProps) {
  return (
    <IllustrationCanvas viewBoxWidth={340} viewBoxHeight={220} height={height}>
      <Circle
        cx={168}
        cy={112}
        r={100}
        fill={PALETTE.lightTeal}
        opacity={0.2}
      />
      <Circle cx={278} cy={44} r={17} fill={PALETTE.yellow} opacity={0.45} />
      <Rect
        x={22}
        y={204}
        width={296}
        height={5}
        rx={2.5}
        fill={PALETTE.grey}
        opacity={0.35}
      />
      <G fill={PALETTE.green}>
        <Path d="M50 178c-16-8-21-27-17-42 13 7 19 24 17 42Z" />
        <Path d="M51 178c-7-22-4-43 6-57 7 17 5 39-6 57Z" opacity={0.75} />
        <Path d="M52 178c2-15 10-27 22-31 0 14-8 26-22 31Z" />
      </G>
      <Path d="M36 177h30l-4 27H40Z" fill={PALETTE.terracotta} />
      <Path
        d="M95 78l4 72-5 52M99 149h54l4 53"
        stroke={PALETTE.grey}
        strokeWidth={8}
      />
      <Path
        d="M272 119v83M214 119v83"
        stroke={PALETTE.darkWood}
        strokeWidth={6}
      />
      <Path d="M120 133h55l2 56" stroke={PALETTE.blue} strokeWidth={23} />
      <Path d="M165 191h21c10 2 17 6 17 13h-38Z" fill={PALETTE.grey} />
      <Path d="M124 48v18" stroke={PALETTE.skinShadow} strokeWidth={13} />
      <Path
        d="M103 80c0-12 9-19 21-19s21 9 21 22l1 43h-43Z"
        fill={PALETTE.teal}
      />
      <Circle cx={126} cy={36} r={18} fill={PALETTE.skin} />
      <Path
        d="M143 35l4 7-5 2Z"
        fill={PALETTE.skin}
        stroke={PALETTE.skin}
        strokeWidth={2}
      />
      <Path
        d="M112 50c-9-6-11-21-3-29 8-9 26-9 33 3-6 4-13 5-19 4 0 5-1 8-4 10-1 5-3 9-7 12Z"
        fill={PALETTE.silver}
      />
      <Circle cx={120} cy={39} r={3.5} fill={PALETTE.skinShadow} />
      <Path
        d="M133 35q2.5 2.2 5 0M133 45.5q3 2 6 .5"
        stroke={PALETTE.brown}
        strokeWidth={1.5}
      />
      <Rect x={146} y={110} width={146} height={8} rx={4} fill={PALETTE.wood} />
      <Path d="M122 76l26 27h44" stroke={PALETTE.skin} strokeWidth={13} />
      <Path d="M188 96c8-2 19 1 23 7 1 4-2 7-6 7h-17Z" fill={PALETTE.skin} />
      <Path d="M120 74l7 7" stroke={PALETTE.darkTeal} strokeWidth={19} />
      <Path
        d="M128 82l14 15"
        stroke={PALETTE.slate}
        strokeWidth={20}
        strokeLinecap="butt"
      />
      <Path d="M129 94l10-9" stroke={PALETTE.outline} strokeWidth={2} />
      <Path
        d="M148 89c16-14 30-22 48-12s20 22 36 20"
        stroke={PALETTE.grey}
        strokeWidth={2.5}
      />
      <Rect x={230} y={70} width={50} height={40} rx={9} {...OUTLINED_WHITE} />
      <Rect
        x={236}
        y={76}
        width={28}
        height={28}
        rx={5}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M250 98c-6-4-8.5-7-8.5-10.5 0-5 6-6.5 8.5-2 2.5-4.5 8.5-3 8.5 2 0 3.5-2.5 6.5-8.5 10.5Z"
        fill={PALETTE.rose}
      />
      <Circle cx={272} cy={98} r={3.5} fill={PALETTE.slate} />
    </IllustrationCanvas>
  );
}

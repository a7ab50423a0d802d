import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

/** A cuff on a bare upper arm, level with the heart, with its gap to the elbow marked. */
export function CuffIllustration({ height }: IllustrationProps) {
  return (
    <IllustrationCanvas viewBoxWidth={417} viewBoxHeight={270} height={height}>
      <Circle
        cx={206}
        cy={137}
        r={123}
        fill={PALETTE.lightTeal}
        opacity={0.2}
      />
      <G transform="translate(44 60)">
        <Path
          d="M92 10v36"
          stroke={PALETTE.skinShadow}
          strokeWidth={32}
          strokeLinecap="butt"
        />
        <Path
          d="M26 74c0-24 20-38 48-42 8 14 28 14 36 0l34 8v164H38Z"
          fill={PALETTE.teal}
        />
        <Rect
          x={132}
          y={196}
          width={198}
          height={10}
          rx={5}
          fill={PALETTE.wood}
        />
        <Path d="M162 64v112h104" stroke={PALETTE.skin} strokeWidth={40} />
        <Path
          d="M268 158c10-12 22-16 26-10 2 4-2 9-6 14 20 0 36 8 36 21 0 9-8 13-20 13h-36Z"
          fill={PALETTE.skin}
        />
        <Path d="M136 70V38c30 0 50 10 50 32Z" fill={PALETTE.darkTeal} />
        <Rect
          x={137}
          y={78}
          width={50}
          height={56}
          rx={7}
          fill={PALETTE.lightSlate}
        />
        <Path
          d="M146 90h32M146 99h32"
          stroke={PALETTE.outline}
          strokeWidth={3}
        />
        <Path d="M165 116h14l-7 10Z" fill={PALETTE.lightTeal} />
        <Path
          d="M172 134c0 30 8 42 40 42s40-50 62-58"
          stroke={PALETTE.grey}
          strokeWidth={4}
        />
        <Rect
          x={262}
          y={76}
          width={62}
          height={50}
          rx={11}
          {...OUTLINED_WHITE}
        />
        <Rect
          x={270}
          y={84}
          width={34}
          height={34}
          rx={6}
          fill={PALETTE.paleTeal}
        />
        <Path
          d="M274 102h7l4-9 5 17 4-8h6"
          stroke={PALETTE.rose}
          strokeWidth={2.5}
        />
        <Circle cx={314} cy={112} r={4} fill={PALETTE.slate} />
        <Path
          d="M96 122c-12-8-17-14-17-21 0-10 12-13 17-4 5-9 17-6 17 4 0 7-5 13-17 21Z"
          fill={PALETTE.white}
        />
        <Path
          d="M119 106h14"
          stroke={PALETTE.white}
          strokeWidth={3}
          strokeDasharray={[1, 6]}
        />
        <Path
          d="M194 134h16M202 134v17M194 151h16"
          stroke={PALETTE.yellow}
          strokeWidth={4}
        />
        <Circle cx={92} cy={-14} r={35} fill={PALETTE.skin} />
        <Path
          d="M57 -8c-8-28 10-46 35-46s43 18 35 46c-4-8-6-16-8-22-16 4-38 3-52-2-3 8-6 16-10 24Z"
          fill={PALETTE.silver}
        />
        <Path
          d="M74 -12q5 4 10 0M100 -12q5 4 10 0M84 4q8 6 16 0"
          stroke={PALETTE.brown}
          strokeWidth={2.5}
        />
      </G>
    </IllustrationCanvas>
  );
}

import { Circle, Path, Rect } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

const EMBLEM_PATHS = {
  heart:
    'M174 155c-9-6-13-10.5-13-16 0-7.5 9-10 13-3 4-7 13-4.5 13 3 0 5.5-4 10-13 16Z',
  drop: 'M174 127c6 8 10 13 10 18a10 10 0 0 1-20 0c0-5 4-10 10-18Z',
  moon: 'M172 129a13 13 0 1 0 15 16 11 11 0 0 1-15-16Z',
  pill: 'M169.5 137l5-5a6.7 6.7 0 0 1 9.5 9.5l-5 5ZM168 138.5l9.5 9.5-4 4a6.7 6.7 0 0 1-9.5-9.5Z',
};

interface EmptyDiaryIllustrationProps extends IllustrationProps {
  emblem?: keyof typeof EMBLEM_PATHS;
}

export function EmptyDiaryIllustration({
  height,
  emblem = 'heart',
}: EmptyDiaryIllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Rect
        x={66}
        y={26}
        width={108}
        height={138}
        rx={14}
        {...OUTLINED_WHITE}
      />
      <Path
        d="M60 50h13M60 80h13M60 110h13M60 140h13"
        stroke={PALETTE.lightSlate}
        strokeWidth={5}
      />
      <Rect
        x={86}
        y={44}
        width={72}
        height={52}
        rx={8}
        fill={PALETTE.paleTeal}
      />
      <Path
        d="M94 62c9-10 13 14 22 10s10-4 16 3 12 5 18 6"
        stroke={PALETTE.darkTeal}
        strokeWidth={3}
        strokeDasharray="1 6"
      />
      <Path
        d="M89 114h62M89 129h44M89 144h30"
        stroke={PALETTE.lightGrey}
        strokeWidth={7}
      />
      <Circle cx={174} cy={142} r={25} fill={PALETTE.slate} />
      <Path d={EMBLEM_PATHS[emblem]} fill={PALETTE.white} />
    </DiscCanvas>
  );
}

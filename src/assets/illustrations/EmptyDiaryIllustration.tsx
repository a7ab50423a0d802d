import { Circle, Path, Rect } from 'react-native-svg';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';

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
    <IllustrationCanvas viewBoxWidth={240} viewBoxHeight={190} height={height}>
      <Circle cx={120} cy={95} r={86} fill="#63D2C9" opacity={0.2} />
      <Circle cx={204} cy={34} r={10} fill="#F0B232" opacity={0.5} />
      <Rect
        x={66}
        y={26}
        width={108}
        height={138}
        rx={14}
        fill="#fff"
        stroke="#CBD5DE"
        strokeWidth={1.5}
      />
      <Path
        d="M60 50h13M60 80h13M60 110h13M60 140h13"
        stroke="#526674"
        strokeWidth={5}
      />
      <Rect x={86} y={44} width={72} height={52} rx={8} fill="#DDF2F0" />
      <Path
        d="M94 62c9-10 13 14 22 10s10-4 16 3 12 5 18 6"
        stroke="#0B7470"
        strokeWidth={3}
        strokeDasharray="1 6"
      />
      <Path
        d="M89 114h62M89 129h44M89 144h30"
        stroke="#E2E8F0"
        strokeWidth={7}
      />
      <Circle cx={174} cy={142} r={25} fill="#2F4B5E" />
      <Path d={EMBLEM_PATHS[emblem]} fill="#fff" />
    </IllustrationCanvas>
  );
}

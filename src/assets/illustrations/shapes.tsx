import { Circle, G, Path, Rect } from 'react-native-svg';
import { OUTLINED_WHITE, PALETTE } from './palette';

/** `x` and `y` are the shape's centre in canvas units. */
interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}
interface FilledShapeProps extends ShapeProps {
  fill?: string;
}

function formatTransform({ x, y, scale = 1 }: ShapeProps) {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Heart({ fill = PALETTE.rose, ...position }: FilledShapeProps) {
  return (
    <Path
      transform={formatTransform(position)}
      d="M0 12C-8 6.5-13 2-13-4c0-8.5 10-11 13-3.5C3-15 13-12.5 13-4 13 2 8 6.5 0 12Z"
      fill={fill}
    />
  );
}

export function Moon(position: ShapeProps) {
  return (
    <Path
      transform={formatTransform(position)}
      d="M-1-13A13 13 0 1 0 13 3 10.7 10.7 0 0 1-1-13Z"
      fill={PALETTE.yellow}
    />
  );
}

export function Star(position: ShapeProps) {
  return (
    <Path
      transform={formatTransform(position)}
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z"
      fill={PALETTE.paleYellow}
    />
  );
}

export function Cloud(position: ShapeProps) {
  return (
    <Path
      transform={formatTransform(position)}
      d="M-14 9a7 7 0 0 1-1-14 12 12 0 0 1 23-2 8 8 0 0 1 7 16Z"
      {...OUTLINED_WHITE}
      strokeWidth={1}
    />
  );
}

interface FaceProps extends ShapeProps {
  hairColor?: string;
  hasOpenEyes?: boolean;
}

export function Face({
  hairColor = PALETTE.silver,
  hasOpenEyes = false,
  ...position
}: FaceProps) {
  return (
    <G transform={formatTransform(position)}>
      <Path d="M0 18v14" stroke={PALETTE.skinShadow} strokeWidth={18} />
      <Circle r={24} fill={PALETTE.skin} />
      <Path
        d="M-24 4c-6-20 7-32 24-32S30-16 24 4c-3-6-4-11-6-15-11 3-26 2-35-2-2 6-4 12-7 17Z"
        fill={hairColor}
      />
      {hasOpenEyes ? (
        <Path
          d="M-8.5 0v1.5M8.5 0v1.5"
          stroke={PALETTE.brown}
          strokeWidth={4}
        />
      ) : (
        <Path
          d="M-12 1q3.5 3 7 0M5 1q3.5 3 7 0"
          stroke={PALETTE.brown}
          strokeWidth={2}
        />
      )}
      <Path d="M-6 12q6 5 12 0" stroke={PALETTE.brown} strokeWidth={2} />
    </G>
  );
}

export function Floor() {
  return (
    <Rect
      x={30}
      y={162}
      width={180}
      height={5}
      rx={2.5}
      fill={PALETTE.grey}
      opacity={0.35}
    />
  );
}

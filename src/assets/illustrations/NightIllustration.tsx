import { Circle } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';
import { Cloud, Moon, Star } from './shapes';

export function NightIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height} hasSun={false}>
      <Circle cx={120} cy={95} r={68} fill={PALETTE.slate} />
      <Moon x={118} y={90} scale={2.9} />
      <Star x={146} y={66} scale={1.6} />
      <Star x={166} y={92} />
      <Star x={112} y={42} scale={0.8} />
      <Star x={68} y={82} scale={0.8} />
      <Cloud x={162} y={134} scale={1.7} />
      <Cloud x={70} y={126} scale={1.1} />
    </DiscCanvas>
  );
}

import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';
import { Floor } from './shapes';

export function ClockIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <Path
        d="M92 142l-10 17M148 142l10 17M120 52V40M110 39h20"
        stroke={PALETTE.grey}
        strokeWidth={7}
      />
      <Path
        d="M64 70a23 23 0 0 1 35-29ZM176 70a23 23 0 0 0-35-29Z"
        fill={PALETTE.yellow}
      />
      <Circle cx={120} cy={102} r={54} fill={PALETTE.teal} />
      <Circle cx={120} cy={102} r={44} fill={PALETTE.white} />
      <Path
        d="M120 65v5M120 134v5M83 102h5M152 102h5"
        stroke={PALETTE.grey}
        strokeWidth={3.5}
      />
      <Path
        d="M139 70h.1M152 83h.1M152 121h.1M139 134h.1M101 134h.1M88 121h.1M88 83h.1M101 70h.1"
        stroke={PALETTE.outline}
        strokeWidth={4}
      />
      <Path d="M120 77v25l-18 11" stroke={PALETTE.slate} strokeWidth={5} />
      <Circle cx={120} cy={102} r={5} fill={PALETTE.rose} />
    </DiscCanvas>
  );
}

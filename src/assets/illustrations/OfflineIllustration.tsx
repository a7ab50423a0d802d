import { Circle, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';

export function OfflineIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Path
        d="M78 132a28 28 0 0 1-3-56 42 42 0 0 1 81-8 32 32 0 0 1 4 64Z"
        {...OUTLINED_WHITE}
      />
      <Path
        d="M92 88a36 36 0 0 1 50 0M103 100a20 20 0 0 1 28 0"
        stroke={PALETTE.darkTeal}
        strokeWidth={6}
      />
      <Circle cx={117} cy={113} r={5} fill={PALETTE.darkTeal} />
      <Circle cx={170} cy={136} r={25} fill={PALETTE.slate} />
      <Path
        d="M161 127l18 18M179 127l-18 18"
        stroke={PALETTE.white}
        strokeWidth={5}
      />
    </DiscCanvas>
  );
}

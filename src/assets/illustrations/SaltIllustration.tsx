import { G, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { OUTLINED_WHITE, PALETTE } from './palette';
import { Floor } from './shapes';

export function SaltIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <Floor />
      <G transform="rotate(-125 136 72)">
        <Path
          d="M116 48h40l9 62q1 10-9 10h-40q-10 0-9-10Z"
          {...OUTLINED_WHITE}
        />
        <Path d="M115 44a21 21 0 0 1 42 0v6h-42Z" fill={PALETTE.grey} />
        <Path
          d="M127 38h.1M136 32h.1M145 38h.1M136 41h.1"
          stroke={PALETTE.white}
          strokeWidth={3.5}
        />
        <Path d="M150 62l6 46" stroke={PALETTE.lightGrey} strokeWidth={4} />
      </G>
      <Path
        d="M145 58c-3-6-14-5-14 2s15 4 15 12-13 9-16 2"
        stroke={PALETTE.teal}
        strokeWidth={4}
      />
      <Path
        d="M90 106h.1M100 114h.1M84 118h.1M94 124h.1M78 128h.1M104 129h.1M89 133h.1"
        stroke={PALETTE.grey}
        strokeWidth={3.5}
      />
      <Path d="M54 162c16-4 24-22 37-22s21 18 37 22Z" {...OUTLINED_WHITE} />
    </DiscCanvas>
  );
}

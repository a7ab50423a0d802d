import { Ellipse, G, Path } from 'react-native-svg';
import { DiscCanvas } from './DiscCanvas';
import type { IllustrationProps } from './IllustrationCanvas';
import { PALETTE } from './palette';

const BLOOD_CELLS = [
  [70, 84],
  [82, 108],
  [100, 88],
  [116, 104],
  [186, 96],
];

export function ArteryIllustration({ height }: IllustrationProps) {
  return (
    <DiscCanvas height={height}>
      <G transform="translate(15 13) scale(0.9) rotate(-18 120 95)">
        <Path d="M38 56h154a17 40 0 0 1 0 80H38Z" fill={PALETTE.rose} />
        <Path d="M38 70h156a9 26 0 0 1 0 52H38Z" fill={PALETTE.paleRose} />
        <Path
          d="M112 70h68c-14 2-18 13-34 13s-20-11-34-13ZM112 122h68c-14-2-18-11-34-11s-20 9-34 11Z"
          fill={PALETTE.yellow}
        />
        <Ellipse cx={38} cy={96} rx={17} ry={40} fill={PALETTE.lightRose} />
        <Ellipse cx={38} cy={96} rx={9} ry={26} fill={PALETTE.rose} />
        {BLOOD_CELLS.map(([x, y]) => (
          <G key={x}>
            <Ellipse cx={x} cy={y} rx={10} ry={8} fill={PALETTE.rose} />
            <Ellipse cx={x} cy={y} rx={4.5} ry={3} fill={PALETTE.lightRose} />
          </G>
        ))}
        <Path
          d="M132 97h28m-7-6 7 6-7 6"
          stroke={PALETTE.rose}
          strokeWidth={3.5}
        />
      </G>
    </DiscCanvas>
  );
}

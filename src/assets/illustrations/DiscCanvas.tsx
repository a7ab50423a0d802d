import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';
import { PALETTE } from './palette';

/** The default height in a compact layout, which leaves room for the text and button below. */
const COMPACT_HEIGHT = 110;

interface DiscCanvasProps extends IllustrationProps {
  hasSun?: boolean;
  children: ReactNode;
}

/** A 240 x 190 canvas with the teal disc and the small sun behind `children`. */
export function DiscCanvas({
  height,
  hasSun = true,
  children,
}: DiscCanvasProps) {
  const defaultHeight = useIsCompactLayout() ? COMPACT_HEIGHT : undefined;
  return (
    <IllustrationCanvas
      viewBoxWidth={240}
      viewBoxHeight={190}
      height={height ?? defaultHeight}
    >
      <Circle cx={120} cy={95} r={86} fill={PALETTE.lightTeal} opacity={0.2} />
      {hasSun && (
        <Circle cx={204} cy={34} r={10} fill={PALETTE.yellow} opacity={0.5} />
      )}
      {children}
    </IllustrationCanvas>
  );
}

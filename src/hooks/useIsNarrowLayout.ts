import { useWindowDimensions, type ScaledSize } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Returns true when the font scale leaves too little width for side-by-side content. */
export function isNarrowLayout({ width, fontScale }: ScaledSize): boolean {
  return width / fontScale < MIN_SCALED_WIDTH;
}

export function useIsNarrowLayout(): boolean {
  return isNarrowLayout(useWindowDimensions());
}

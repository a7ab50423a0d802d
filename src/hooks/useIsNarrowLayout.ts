import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Returns true when the font scale leaves too little width for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}

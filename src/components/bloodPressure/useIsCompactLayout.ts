import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 780;

/** Returns true when the window is too short for the full-size measurement layouts. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}

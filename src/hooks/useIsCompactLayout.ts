import { useWindowDimensions } from 'react-native';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MIN_FULL_HEIGHT = 780;

/** Returns true when a short window or large text leaves no room for the full-size layouts. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  return isNarrow || height < MIN_FULL_HEIGHT;
}

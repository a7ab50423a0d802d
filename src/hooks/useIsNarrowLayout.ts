import { useScaledWindow } from './useScaledWindow';

const MIN_SCALED_WIDTH = 290;

/** Returns true when the font scale leaves too little width for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  return useScaledWindow().scaledWidth < MIN_SCALED_WIDTH;
}

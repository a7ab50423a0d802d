import { act } from '@testing-library/react-native';
import { Dimensions, type ScaledSize } from 'react-native';

const INITIAL_WINDOW = Dimensions.get('window');

/** The smallest supported phone at 200% text. */
export const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 2 };

export async function setWindow(window: ScaledSize): Promise<void> {
  await act(async () => Dimensions.set({ window }));
}

export function restoreWindow(): Promise<void> {
  return setWindow(INITIAL_WINDOW);
}

import { useWindowDimensions } from 'react-native';

/** Returns the window's size divided by the font scale: the room that text has. */
export function useScaledWindow() {
  const { width, height, fontScale } = useWindowDimensions();
  return { scaledWidth: width / fontScale, scaledHeight: height / fontScale };
}

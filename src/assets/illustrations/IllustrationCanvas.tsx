import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

export interface IllustrationProps {
  height?: number;
}

interface IllustrationCanvasProps extends IllustrationProps {
  viewBoxWidth: number;
  viewBoxHeight: number;
  children: ReactNode;
}

/** A decorative drawing that shrinks to fit a narrow parent. Its colours are the same in both themes. */
export function IllustrationCanvas({
  viewBoxWidth,
  viewBoxHeight,
  height = viewBoxHeight,
  children,
}: IllustrationCanvasProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.canvas,
        { height, width: (height * viewBoxWidth) / viewBoxHeight },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', maxWidth: '100%' },
});

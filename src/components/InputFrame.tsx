import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface InputFrameProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({
  isInvalid,
  isFocused = false,
  children,
}: InputFrameProps) {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : colors.inputBorder;
  return (
    <View
      style={[
        styles.frame,
        (isFocused || isInvalid) && styles.emphasized,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.veryHigh : validColor,
        },
      ]}
    >
      {children}
    </View>
  );
}

// Border and padding add up to the same width in both states, so the content stays still.
const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.inputHeight,
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  emphasized: { padding: 0, borderWidth: 2 },
});

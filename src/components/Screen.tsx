import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** False when `children` holds a list that scrolls and pads itself. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children?: ReactNode;
}

/** Also the `contentContainerStyle` of a list in a screen that is not `scrollable`. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: size.screenPadding,
  paddingTop: spacing.xs,
  paddingBottom: spacing.lg,
};

export function Screen({
  header,
  footer,
  scrollable = true,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // Android needs `padding` too: an edge-to-edge window is not resized for the keyboard.
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            // iOS number pads have no key that closes them.
            keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
            style={styles.fill}
            contentContainerStyle={[SCREEN_CONTENT_STYLE, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          // Scrolls only when large text makes the footer taller than the screen.
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            // iOS ignores a tap on the status bar when two scroll views accept it.
            scrollsToTop={false}
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { flexGrow: 0 },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

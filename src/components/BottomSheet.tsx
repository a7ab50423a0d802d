import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { ToastHost } from './toast';
import { Typography } from './Typography';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          <View style={styles.header}>
            <Typography
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Typography>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // iOS number pads have no key that closes them.
            keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the root host. */}
      {visible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.sm,
  },
});

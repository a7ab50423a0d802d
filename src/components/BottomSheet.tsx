import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import { ToastHost } from './toast';
import { Typography } from './Typography';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /**
   * Asks for confirmation before `onClose`. The question replaces the content,
   * because iOS cannot reliably present or dismiss two modals at once.
   */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  hasUnsavedChanges = false,
  onClose,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useAnnouncement(isConfirmingDiscard ? t('discard.title') : null);
  if (isConfirmingDiscard && !visible) {
    setIsConfirmingDiscard(false);
  }

  function requestClose() {
    if (isConfirmingDiscard) {
      setIsConfirmingDiscard(false);
    } else if (hasUnsavedChanges) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  const currentFooter = isConfirmingDiscard ? (
    <DiscardActions
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={requestClose}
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
          onPress={requestClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <View
          onAccessibilityEscape={requestClose}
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
              {isConfirmingDiscard ? t('discard.title') : title}
            </Typography>
            <IconButton
              icon="close"
              label={t('close')}
              onPress={requestClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // iOS number pads have no key that closes them.
            keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {isConfirmingDiscard && (
              <Typography color="textMuted">{t('discard.message')}</Typography>
            )}
            {/* Hidden rather than unmounted, so that the children keep their state. */}
            <View style={isConfirmingDiscard ? styles.hidden : styles.children}>
              {children}
            </View>
          </ScrollView>
          {currentFooter ? (
            <View style={styles.footer}>{currentFooter}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the root host. */}
      {visible && <ToastHost />}
    </Modal>
  );
}

interface DiscardActionsProps {
  onConfirm(): void;
  onCancel(): void;
}

function DiscardActions({ onConfirm, onCancel }: DiscardActionsProps) {
  const { t } = useTranslation('common');
  return (
    <>
      <ActionButton
        variant="danger"
        label={t('discard.confirm')}
        onPress={onConfirm}
      />
      <ActionButton
        variant="secondary"
        label={t('discard.cancel')}
        onPress={onCancel}
      />
    </>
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
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  children: { gap: spacing.md },
  hidden: { display: 'none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.sm,
  },
});

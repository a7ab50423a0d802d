import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { Action } from './action';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { NOTICE_APPEARANCES, type NoticeKind } from './Notice';
import { Typography } from './Typography';

interface ToastOptions {
  message: string;
  kind?: NoticeKind;
  action?: Action;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
// A toast can't scroll, and a long one at 200% is taller than a small screen.
const MAX_FONT_SCALE = 1.5;

let latestToast: ToastShowParams = {};

export function displayToast({
  message,
  kind = 'success',
  action,
}: ToastOptions): void {
  latestToast = {
    visibilityTime:
      action || kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, kind, action },
  };
  Toast.show(latestToast);
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, kind = 'success', action }: ToastOptions) {
  const { colors } = useTheme();
  const { icon, tone } = NOTICE_APPEARANCES[kind];
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors[tone],
          boxShadow: `0 6px 20px 4px ${colors.shadow}`,
        },
      ]}
    >
      <View accessible role="status" style={styles.content}>
        <Icon name={icon} color={tone} />
        <Typography
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <ActionButton
          compact
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// `success` is the library's default type; every kind renders through it.
// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Toasts appear at the top, clear of the keyboard and each screen's main action. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isToastVisibleRef = useRef(false);

  // A sheet has its own host. When it closes, the next host takes over its toast.
  useEffect(
    () => () => {
      if (isToastVisibleRef.current) {
        Toast.show(latestToast);
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      // Below the header, so that the back button stays reachable.
      topOffset={insets.top + size.minTouchTarget + spacing.lg}
      onShow={() => {
        isToastVisibleRef.current = true;
      }}
      onHide={() => {
        isToastVisibleRef.current = false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.buttonHeight,
    padding: spacing.md,
  },
  message: { flex: 1 },
});

import type { ComponentRef, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { Action } from '../../components/action';
import { Notice } from '../../components/Notice';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import type { AccountErrorCode } from './useAccountRequest';

interface AccountErrorNoticeProps {
  errorCode: AccountErrorCode;
  /** The notice must be a direct child of this scroll view. */
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  action?: Action;
}

// Keeps the fields that caused the error visible above the notice.
const SCROLL_MARGIN = 240;

/** Scrolls itself into view, since the submit button is in the pinned footer. */
export function AccountErrorNotice({
  errorCode,
  scrollRef,
  action,
}: AccountErrorNoticeProps) {
  const { t } = useTranslation('account');
  // At large text, the notice alone can fill the scroll view.
  const scrollMargin = useIsNarrowLayout() ? spacing.sm : SCROLL_MARGIN;

  function scrollIntoView({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - scrollMargin),
    });
  }

  return (
    <View onLayout={scrollIntoView}>
      <Notice kind="error" message={t(`errors.${errorCode}`)} action={action} />
    </View>
  );
}

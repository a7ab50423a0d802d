import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { Action } from '../../components/action';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepProgress } from '../../components/StepProgress';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { size, spacing } from '../../theme/metrics';

interface StepScreenProps {
  title: string;
  stepIndex: number;
  stepCount: number;
  nextAction: Action & { disabled?: boolean; loading?: boolean };
  /** Hidden on the first step. */
  previousAction?: Action;
  /** Appears at the bottom and is scrolled into view. */
  feedback?: ReactNode;
  children: ReactNode;
}

/** The frame of one lesson page or question. */
export function StepScreen({
  title,
  stepIndex,
  stepCount,
  nextAction,
  previousAction,
  feedback,
  children,
}: StepScreenProps) {
  const { t } = useTranslation('learn');
  const isMotionReduced = useReducedMotion();
  // With large text, a long title in the pinned header would displace the content.
  const isNarrow = useIsNarrowLayout();
  const position = t('fraction', { value: stepIndex + 1, total: stepCount });
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader
            title={isNarrow ? position : title}
            navigationIcon="close"
            trailing={
              !isNarrow && (
                <Typography
                  variant="caption"
                  color="textMuted"
                  maxFontSizeMultiplier={1.2}
                >
                  {position}
                </Typography>
              )
            }
          />
          <View style={styles.progress}>
            <StepProgress step={stepIndex + 1} stepCount={stepCount} />
          </View>
        </>
      }
      footer={
        <View style={styles.actions}>
          {previousAction && stepIndex > 0 && (
            <IconButton icon="arrow-left" {...previousAction} />
          )}
          <ActionButton {...nextAction} style={styles.nextButton} />
        </View>
      }
    >
      {children}
      {feedback ? (
        <View
          style={styles.feedback}
          onLayout={({ nativeEvent }) =>
            scrollRef.current?.scrollTo({
              y: nativeEvent.layout.y,
              animated: !isMotionReduced,
            })
          }
        >
          {feedback}
        </View>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: size.screenPadding,
    paddingBottom: spacing.lg,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nextButton: { flex: 1 },
  feedback: { marginTop: 'auto' },
});

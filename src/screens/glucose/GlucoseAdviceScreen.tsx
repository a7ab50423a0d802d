import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { EMERGENCY_NUMBER, ON_CALL_DOCTOR_NUMBER } from '../../domain/contacts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ScreenProps } from '../../navigation/routeParams';
import { spacing } from '../../theme/metrics';
import { LEVEL_APPEARANCES } from './glucoseAppearance';

const STEP_ICONS = {
  sugar: 'cube-outline',
  water: 'cup-water',
  repeatSoon: 'timer-outline',
  repeat: 'refresh',
  doctorIfPersistent: 'doctor',
  doctorToday: 'doctor',
} as const;

const LEVEL_STEPS = {
  veryLow: ['sugar', 'repeatSoon', 'doctorToday'],
  low: ['sugar', 'repeatSoon'],
  high: ['water', 'repeat', 'doctorIfPersistent'],
  veryHigh: ['doctorToday', 'water', 'repeat'],
} as const;

export function GlucoseAdviceScreen({
  navigation,
  route,
}: ScreenProps<'GlucoseAdvice'>) {
  const { t } = useTranslation('glucose');
  const isCompact = useIsCompactLayout();
  const { level, source, valueText } = route.params;
  const { tone } = LEVEL_APPEARANCES[level];
  const isUrgent = level === 'veryLow' || level === 'veryHigh';
  const isOutOfRange = source === 'outOfRange';
  const title = t(
    isOutOfRange ? 'advice.conditionalTitle' : `advice.title.${level}`,
  );
  useAnnouncement(title);

  const secondaryActions = (
    <>
      {level !== 'low' && <CallButton contact="doctor" />}
      <ActionButton
        variant={level === 'low' ? 'primary' : 'secondary'}
        label={t(isOutOfRange ? 'correctValue' : 'advice.acknowledge')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} navigationIcon="close" />}
      footer={
        (isUrgent || !isCompact) && (
          <>
            {isUrgent && <CallButton contact="emergency" />}
            {!isCompact && secondaryActions}
          </>
        )
      }
    >
      <Card tone={tone} style={styles.summary}>
        <Typography variant="display" color={tone} align="center">
          {valueText}
        </Typography>
        <Typography role="heading" variant="label" color={tone} align="center">
          {title}
        </Typography>
        <Typography variant="caption" color={tone} align="center">
          {t(`advice.source.${source}`)}
        </Typography>
      </Card>
      <RowGroup>
        {LEVEL_STEPS[level].map(step => (
          <ListRow
            key={step}
            icon={STEP_ICONS[step]}
            tone="blue"
            title={t(`advice.step.${step}.title`)}
            subtitle={t(`advice.step.${step}.detail`, {
              number: ON_CALL_DOCTOR_NUMBER,
            })}
          />
        ))}
      </RowGroup>
      {isUrgent && (
        <Notice
          kind="error"
          message={t(`advice.emergency.${level}`, { number: EMERGENCY_NUMBER })}
        />
      )}
      {isCompact && secondaryActions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { Badge } from '../../components/Badge';
import { DoseActions } from '../../components/doses/DoseActions';
import { useDoseText } from '../../components/doses/useDoseText';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isDosePending } from '../../domain/doses';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectToday } from '../../redux/clock/clockSlice';
import { selectDoses } from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';
import { DoseCorrectionCard } from './DoseCorrectionCard';

export function DoseDetailsScreen({
  navigation,
  route,
}: ScreenProps<'DoseDetails'>) {
  const { t } = useTranslation('doses');
  const { formatRelativeDate } = useFormatter();
  const { formatStatus } = useDoseText();
  const isNarrow = useIsNarrowLayout();
  const { date, doseIds } = route.params;
  const today = useAppSelector(selectToday);
  const doses = useAppSelector(state => selectDoses(state, date, date)).filter(
    ({ id }) => doseIds.includes(id),
  );
  const pendingDoses = doses.filter(isDosePending);
  const [firstDose] = doses;
  const [firstPendingDose] = pendingDoses;
  const actions = firstPendingDose && <DoseActions doses={pendingDoses} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            firstDose
              ? t('details.title', { time: firstDose.time })
              : t('details.unavailableHeader')
          }
          subtitle={formatRelativeDate(date, today)}
        />
      }
      // Stacked buttons in the footer would leave no room for the content.
      footer={isNarrow ? undefined : actions}
    >
      {firstPendingDose && (
        <Badge
          tone="indigo"
          icon="bell-ring-outline"
          label={formatStatus(firstPendingDose)}
        />
      )}
      {doses.some(({ status }) => status === 'missed') && (
        <Notice kind="warning" message={t('missedAdvice')} />
      )}
      {doses.map(dose => (
        <DoseCorrectionCard key={dose.id} dose={dose} />
      ))}
      {isNarrow && actions}
      {!firstDose && (
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="pill" />}
          title={t('details.unavailable')}
          message={t('details.unavailableHint')}
          action={{
            label: t('details.openDiary'),
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Diaries',
                params: { diary: 'medication' },
              }),
          }}
        />
      )}
    </Screen>
  );
}

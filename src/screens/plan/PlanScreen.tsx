import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkingIllustration } from '../../assets/illustrations/WalkingIllustration';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TabHeader } from '../../components/TabHeader';
import { GOAL_AREAS } from '../../domain/goalCatalog';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectGoalSummaries } from '../../redux/goals/goalSelectors';
import { createInitialStepGoal } from '../../redux/goals/goalThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';
import { StepsPermissionSheet } from '../steps/StepsPermissionSheet';
import { GoalCard } from './GoalCard';
import { GoalRow } from './GoalRow';
import { PlanHero } from './PlanHero';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const summaries = useAppSelector(selectGoalSummaries);
  const active = summaries.filter(({ goal }) => goal.status === 'active');
  const inactive = summaries.filter(({ goal }) => goal.status !== 'active');
  const openSuggestions = () => navigation.navigate('GoalSuggestions');
  // With large text, the chip would add a second line to the pinned header.
  const AddButton = useIsNarrowLayout() ? IconButton : Chip;

  // For an account whose onboarding did not create the step goal.
  useEffect(() => {
    dispatch(createInitialStepGoal()).catch(error =>
      crashReporter.reportError(error),
    );
  }, [crashReporter, dispatch]);

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          actions={
            <AddButton icon="plus" label={t('add')} onPress={openSuggestions} />
          }
        />
      }
    >
      {active.length > 0 ? (
        <PlanHero summaries={active} />
      ) : (
        <EmptyState
          illustration={<WalkingIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openSuggestions }}
        />
      )}
      {GOAL_AREAS.map(area => {
        const areaSummaries = active.filter(({ goal }) => goal.area === area);
        return (
          areaSummaries.length > 0 && (
            <Fragment key={area}>
              <SectionHeading title={t(`areas.${area}`)} />
              {areaSummaries.map(summary => (
                <GoalCard key={summary.goal.id} summary={summary} />
              ))}
            </Fragment>
          )
        );
      })}
      {inactive.length > 0 && (
        <>
          <SectionHeading title={t('inactive')} />
          <RowGroup>
            {inactive.map(summary => (
              <GoalRow key={summary.goal.id} summary={summary} />
            ))}
          </RowGroup>
        </>
      )}
      {active.some(({ goal }) => goal.kind === 'steps') && (
        <StepsPermissionSheet />
      )}
    </Screen>
  );
}

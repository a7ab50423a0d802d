import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkingIllustration } from '../../assets/illustrations/WalkingIllustration';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { displayToast } from '../../components/toast';
import type { GoalSuggestion } from '../../domain/goalSuggestions';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectGoalSuggestions } from '../../redux/goals/goalSelectors';
import { addGoal } from '../../redux/goals/goalThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { getGoalAppearance } from './goalAppearance';
import { TargetSheet } from './TargetSheet';
import { useGoalText } from './useGoalText';

export function GoalSuggestionsScreen({
  navigation,
}: ScreenProps<'GoalSuggestions'>) {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const { formatTarget } = useGoalText();
  const suggestions = useAppSelector(selectGoalSuggestions);
  const [selection, setSelection] = useState<GoalSuggestion | null>(null);
  const sections = [
    { name: 'personal', items: suggestions.filter(({ reason }) => reason) },
    { name: 'general', items: suggestions.filter(({ reason }) => !reason) },
  ] as const;

  function formatSubtitle({ kind, target, reason }: GoalSuggestion) {
    const targetText = formatTarget(kind, target);
    return reason ? `${targetText}\n${t(`reasons.${reason}`)}` : targetText;
  }

  return (
    <Screen header={<ScreenHeader title={t('suggestions.title')} />}>
      {suggestions.length === 0 && (
        <EmptyState
          illustration={<WalkingIllustration />}
          title={t('suggestions.empty')}
          action={{
            label: t('openPlan'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Plan' }),
          }}
        />
      )}
      {sections
        .filter(({ items }) => items.length > 0)
        .map(({ name, items }) => (
          <Fragment key={name}>
            <SectionHeading title={t(`suggestions.${name}`)} />
            <RowGroup>
              {items.map(suggestion => (
                <ListRow
                  key={suggestion.kind}
                  {...getGoalAppearance(suggestion.kind)}
                  title={t(`kinds.${suggestion.kind}.title`)}
                  subtitle={formatSubtitle(suggestion)}
                  onPress={() => setSelection(suggestion)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      {selection && (
        <TargetSheet
          kind={selection.kind}
          initialTarget={selection.target}
          confirmLabel={t('suggestions.confirm')}
          onConfirm={async target => {
            await dispatch(addGoal(selection.kind, target));
            navigation.goBack();
            displayToast({ message: t('suggestions.added') });
          }}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

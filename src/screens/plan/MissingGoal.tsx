import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** Shown when another phone deletes the goal that is open. */
export function MissingGoal() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState
        illustration={<EmptyDiaryIllustration />}
        title={t('details.missing')}
        action={{
          label: t('openPlan'),
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan' })),
        }}
      />
    </Screen>
  );
}

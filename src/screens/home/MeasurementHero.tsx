import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { HeroCard } from '../../components/HeroCard';
import { useAppSelector } from '../../redux/hooks';
import { selectHasUnfinishedMeasurement } from '../../redux/measurement/measurementSelectors';
import { useHeroContent } from './useHeroContent';
import { WeekProgressButton } from './WeekProgressButton';

export function MeasurementHero() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasUnfinishedMeasurement = useAppSelector(
    selectHasUnfinishedMeasurement,
  );
  const { overline, title, actionLabel, week } = useHeroContent();

  return (
    <HeroCard overline={overline} title={title}>
      {week && <WeekProgressButton week={week} />}
      <ActionButton
        compact
        variant="onContainer"
        label={hasUnfinishedMeasurement ? t('hero.resume') : actionLabel}
        onPress={() => navigation.navigate('Measurement')}
      />
    </HeroCard>
  );
}

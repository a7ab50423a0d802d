import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  BASELINE_ENTRY_COUNT,
  MIN_WINDOW_MINUTES,
  THERAPY_WEEK_COUNT,
} from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectBaselineEntries } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { AddNightButton } from './AddNightButton';
import { BaselineCard } from './BaselineProgress';
import { IntroLessonRow } from './IntroLessonRow';
import { TherapyHeading } from './TherapyHeading';
import { useIntroLesson } from './useIntroLesson';

export function TherapyInvitation() {
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const { isUnread } = useIntroLesson();
  const entryCount = useAppSelector(selectBaselineEntries).length;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isUnread || entryCount >= BASELINE_ENTRY_COUNT ? (
          <ActionButton
            label={t(isUnread ? 'intro.read' : 'intro.prepare')}
            onPress={() => navigation.navigate('SleepTherapySetup')}
          />
        ) : (
          <AddNightButton />
        )
      }
    >
      <TherapyHeading
        graphic={<EmptyDiaryIllustration emblem="moon" height={120} />}
        title={t('intro.title')}
        message={t('intro.message')}
      />
      <BaselineCard entryCount={entryCount} />
      <RowGroup>
        <ListRow
          icon="bed-clock"
          tone="violet"
          title={t('intro.window')}
          subtitle={t('intro.windowDetail', {
            duration: formatDuration(MIN_WINDOW_MINUTES),
          })}
        />
        <ListRow
          icon="calendar-week"
          tone="accent"
          title={t('intro.weeks', { total: THERAPY_WEEK_COUNT })}
          subtitle={t('intro.weeksDetail')}
        />
      </RowGroup>
      {!isUnread && <IntroLessonRow />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { diaryStyles } from './diaryStyles';

export function SleepDiary() {
  const { t } = useTranslation('diaries');
  return (
    <ScrollView contentContainerStyle={diaryStyles.content}>
      <EmptyState
        illustration={<EmptyDiaryIllustration emblem="moon" />}
        title={t('sleep.empty')}
        message={t('sleep.emptyHint')}
      />
    </ScrollView>
  );
}

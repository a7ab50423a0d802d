import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { diaryStyles } from './diaryStyles';

export function GlucoseDiary() {
  const { t } = useTranslation('diaries');
  return (
    <ScrollView contentContainerStyle={diaryStyles.content}>
      <EmptyState
        illustration={<EmptyDiaryIllustration emblem="drop" />}
        title={t('glucose.empty')}
        message={t('glucose.emptyHint')}
      />
    </ScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useIntroLesson } from './useIntroLesson';

export function IntroLessonRow() {
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  const { lesson } = useIntroLesson();
  return lesson ? (
    <RowGroup>
      <ListRow
        icon="book-open-outline"
        title={t('intro.read')}
        onPress={() =>
          navigation.navigate('ContentItem', { itemId: lesson.id })
        }
      />
    </RowGroup>
  ) : null;
}

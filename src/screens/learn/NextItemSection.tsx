import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../redux/hooks';
import { selectSuggestedItem } from '../../redux/learn/learnSelectors';
import { ItemSection } from './ItemSection';

export function NextItemSection() {
  const { t } = useTranslation('learn');
  const nextItem = useAppSelector(selectSuggestedItem);
  return nextItem ? (
    <ItemSection replacesScreen title={t('upNext')} items={[nextItem]} />
  ) : null;
}

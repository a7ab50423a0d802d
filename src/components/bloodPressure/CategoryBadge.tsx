import { useTranslation } from 'react-i18next';
import {
  getDisplayCategory,
  type BloodPressure,
  type DisplayCategory,
} from '../../domain/bloodPressure';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';

const CATEGORY_APPEARANCES: Record<
  DisplayCategory,
  { tone: Tone; icon: IconName }
> = {
  low: { tone: 'blue', icon: 'arrow-down' },
  normal: { tone: 'normal', icon: 'check-circle' },
  elevated: { tone: 'elevated', icon: 'arrow-top-right' },
  high: { tone: 'high', icon: 'arrow-up' },
  veryHigh: { tone: 'veryHigh', icon: 'alert' },
};

export function CategoryBadge({ sys, dia }: BloodPressure) {
  const { t } = useTranslation('bloodPressure');
  const category = getDisplayCategory(sys, dia);
  return (
    <Badge
      label={t(`category.${category}`)}
      {...CATEGORY_APPEARANCES[category]}
    />
  );
}

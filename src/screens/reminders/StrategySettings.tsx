import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { PILL_BOX_TIME } from '../../domain/adherenceReview';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveStrategies } from '../../redux/medicationReview/medicationReviewSelectors';
import { StrategyRow } from './StrategyRow';

export function StrategySettings() {
  const { t } = useTranslation('reminders');
  const { routine, hasPillBox } = useAppSelector(selectActiveStrategies);
  if (routine === null && !hasPillBox) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('strategies.title')} />
      <RowGroup>
        {routine !== null && (
          <StrategyRow
            strategy="routine"
            icon="toothbrush-paste"
            tone="accent"
            subtitle={routine}
          />
        )}
        {hasPillBox && (
          <StrategyRow
            strategy="pillBox"
            icon="pill-multiple"
            tone="indigo"
            subtitle={t('strategies.pillBox.detail', { time: PILL_BOX_TIME })}
          />
        )}
      </RowGroup>
    </>
  );
}

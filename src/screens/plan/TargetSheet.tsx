import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import { GOAL_DEFINITIONS, type GoalKind } from '../../domain/goalCatalog';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useGoalText } from './useGoalText';

interface TargetSheetProps {
  kind: GoalKind;
  initialTarget: number;
  confirmLabel: string;
  /** The sheet stays open if this rejects. */
  onConfirm(target: number): Promise<unknown>;
  onClose(): void;
}

/** Mount it to open it: it reads `initialTarget` once. */
export function TargetSheet({
  kind,
  initialTarget,
  confirmLabel,
  onConfirm,
  onClose,
}: TargetSheetProps) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatter();
  const { formatTarget } = useGoalText();
  const [target, setTarget] = useState(initialTarget);
  const { save, isSaving } = useSaveAction(onConfirm);
  const { area, target: bounds } = GOAL_DEFINITIONS[kind];

  async function confirmTarget() {
    if (await save(target)) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible
      title={t(`kinds.${kind}.title`)}
      onClose={onClose}
      footer={
        <ActionButton
          label={confirmLabel}
          loading={isSaving}
          onPress={confirmTarget}
        />
      }
    >
      <Typography>{t(`kinds.${kind}.description`)}</Typography>
      <Card style={styles.card}>
        <Typography variant="heading" align="center">
          {formatTarget(kind, target)}
        </Typography>
        <Stepper
          label={t('target.label')}
          value={target}
          onChange={setTarget}
          min={bounds.min}
          max={bounds.max}
          step={bounds.step}
          formatValue={value => formatNumber(value)}
        />
        <Typography variant="caption" color="textMuted" align="center">
          {t('target.hint')}
        </Typography>
      </Card>
      {area === 'exercise' && (
        <Notice message={t('suggestions.exerciseAdvice')} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});

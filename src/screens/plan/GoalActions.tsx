import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { KnownGoal } from '../../domain/goalCatalog';
import { useSaveAction } from '../../hooks/useSaveAction';
import { deleteGoal, setGoalTarget } from '../../redux/goals/goalThunks';
import { useAppDispatch } from '../../redux/hooks';
import { TargetSheet } from './TargetSheet';
import { useGoalStatusChange } from './useGoalStatusChange';
import { useGoalText } from './useGoalText';

export function GoalActions({ goal }: { goal: KnownGoal }) {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatTarget } = useGoalText();
  const changeStatus = useGoalStatusChange(goal);
  const [openSheet, setOpenSheet] = useState<'target' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const deletion = useSaveAction(async () => {
    await dispatch(deleteGoal(goal.id));
    navigation.goBack();
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={t('target.change')}
          subtitle={formatTarget(goal.kind, goal.target)}
          onPress={() => setOpenSheet('target')}
        />
        {goal.status === 'active' && (
          <ListRow
            icon="pause"
            title={t('details.pause')}
            trailingIcon={null}
            onPress={() => changeStatus('paused')}
          />
        )}
        {goal.status !== 'done' && (
          <ListRow
            icon="flag-checkered"
            title={t('details.finish')}
            trailingIcon={null}
            onPress={() => changeStatus('done')}
          />
        )}
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('details.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'target' && (
        <TargetSheet
          kind={goal.kind}
          initialTarget={goal.target}
          confirmLabel={t('common:save')}
          onConfirm={target => dispatch(setGoalTarget(goal, target))}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('details.deleteTitle')}
        message={t('details.deleteMessage')}
        confirmLabel={t('common:delete')}
        loading={deletion.isSaving}
        onConfirm={() => deletion.save()}
        onCancel={closeSheet}
      />
    </>
  );
}

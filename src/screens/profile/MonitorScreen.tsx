import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { MonitorListLinks } from '../account/MonitorListLinks';
import { useProfileUpdate } from './useProfileUpdate';

const MONITOR_MODEL_MAX_LENGTH = 100;

export function MonitorScreen({ navigation }: ScreenProps<'Monitor'>) {
  const { t } = useTranslation(['profile', 'account', 'common']);
  const savedModel = useAppSelector(selectProfile)?.monitorModel ?? '';
  const [model, setModel] = useState(savedModel);
  const { saveChanges, isSaving } = useProfileUpdate();
  const { discardSheet, allowRemoval } = useDiscardGuard(
    model.trim() !== savedModel,
  );

  async function saveModel() {
    if (await saveChanges({ monitorModel: model.trim() || null })) {
      allowRemoval();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('monitor.screenTitle')} />}
      footer={
        <ActionButton
          label={t('common:save')}
          loading={isSaving}
          onPress={saveModel}
        />
      }
    >
      <TextField
        label={t('monitor.label')}
        hint={t('monitor.hint')}
        value={model}
        maxLength={MONITOR_MODEL_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setModel}
        onSubmitEditing={saveModel}
      />
      <SectionHeading title={t('account:monitorLists.title')} />
      <Typography color="textMuted">
        {t('account:monitorLists.intro')}
      </Typography>
      <MonitorListLinks />
      {discardSheet}
    </Screen>
  );
}

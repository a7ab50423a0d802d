import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { displayToast } from '../../components/toast';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { resumeStoredMedication } from '../../redux/medication/medicationThunks';
import { useDuplicateCheck } from './useDuplicateCheck';

interface ResumeNoticeProps {
  medication: Medication;
  onResumed(medication: Medication): void;
}

export function ResumeNotice({ medication, onResumed }: ResumeNoticeProps) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const isDuplicate = useDuplicateCheck(medication.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { save } = useSaveAction(async () =>
    onResumed(await dispatch(resumeStoredMedication(medication.id))),
  );
  const { name } = getCurrentSchedule(medication);

  async function confirmResume() {
    setIsSheetVisible(false);
    if (await save()) {
      displayToast({ kind: 'success', message: t('resume.done', { name }) });
    }
  }

  return (
    <>
      <Notice
        icon="pause-circle-outline"
        title={t('resume.title')}
        message={t('resume.message')}
        action={{
          label: t('resume.action'),
          onPress: () =>
            isDuplicate(name) ? setIsSheetVisible(true) : confirmResume(),
        }}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('duplicate.title', { name })}
        message={t('duplicate.message')}
        confirmLabel={t('warning.confirm')}
        onConfirm={confirmResume}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}

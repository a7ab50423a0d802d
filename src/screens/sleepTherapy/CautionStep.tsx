import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BASELINE_ENTRY_COUNT } from '../../domain/sleepTherapy';
import {
  APPROVAL_PRESSURE,
  listApprovalReasons,
  type SafetyAnswers,
} from '../../domain/sleepTherapySafety';
import { useAppSelector } from '../../redux/hooks';
import { selectRecentSessions } from '../../redux/sessions/sessionSelectors';
import { selectLatestTherapy } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { AddNightButton } from './AddNightButton';
import { BaselineCard } from './BaselineProgress';
import { DrivingNotice } from './DrivingNotice';

interface CautionStepProps {
  answers: SafetyAnswers;
  entryCount: number;
  hasDoctorApproval: boolean;
  onApprovalChange(hasDoctorApproval: boolean): void;
  onBack(): void;
  onContinue(): void;
}

/** The result of the safety check, and every precondition of the start. */
export function CautionStep({
  answers,
  entryCount,
  hasDoctorApproval,
  onApprovalChange,
  onBack,
  onContinue,
}: CautionStepProps) {
  const { t } = useTranslation(['sleepTherapy', 'common']);
  const reasons = listApprovalReasons(
    answers,
    useAppSelector(selectRecentSessions),
    useAppSelector(selectLatestTherapy),
  );
  const isApprovalRequired = reasons.length > 0;
  const hasBaseline = entryCount >= BASELINE_ENTRY_COUNT;

  return (
    <Screen
      header={
        <ScreenHeader title={t('start.cautionTitle')} onNavigate={onBack} />
      }
      footer={
        hasBaseline ? (
          <ActionButton
            label={t('common:continue')}
            disabled={isApprovalRequired && !hasDoctorApproval}
            onPress={onContinue}
          />
        ) : (
          <AddNightButton />
        )
      }
    >
      <DrivingNotice />
      {isApprovalRequired && (
        <Notice
          icon="doctor"
          title={t('approval.title')}
          message={[
            ...reasons.map(reason =>
              t(`approval.${reason}`, APPROVAL_PRESSURE),
            ),
            t('approval.required'),
          ].join(' ')}
        />
      )}
      {isApprovalRequired && hasBaseline && (
        <Checkbox
          label={t('approval.confirm')}
          checked={hasDoctorApproval}
          onChange={onApprovalChange}
        />
      )}
      <BaselineCard entryCount={entryCount} />
    </Screen>
  );
}

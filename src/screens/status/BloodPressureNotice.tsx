import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPendingRepeat,
  selectUrgentAdvice,
} from '../../redux/measurement/adviceSelectors';
import { PendingRepeatNotice } from './PendingRepeatNotice';
import { UrgentAdviceNotice } from './UrgentAdviceNotice';

export function BloodPressureNotice() {
  const isFocused = useIsFocused();
  const advice = useAppSelector(selectUrgentAdvice);
  const peak = useAppSelector(selectPendingRepeat);

  // Beneath the flow, a notice's announcement would interrupt the flow's own.
  if (!isFocused) {
    return null;
  }
  if (advice) {
    return <UrgentAdviceNotice advice={advice} />;
  }
  return peak ? <PendingRepeatNotice reading={peak} /> : null;
}

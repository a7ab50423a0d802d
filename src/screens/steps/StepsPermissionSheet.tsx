import { useIsFocused } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectShouldExplainSteps } from '../../redux/steps/stepsSelectors';
import { stepsExplanationAnswered } from '../../redux/steps/stepsSlice';
import { StepsRequestSheet } from './StepsRequestSheet';

/** Opens by itself while its screen is focused, until it has been answered once. */
export function StepsPermissionSheet() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const shouldExplain = useAppSelector(selectShouldExplainSteps);
  return (
    <StepsRequestSheet
      visible={isFocused && shouldExplain}
      onClose={() => dispatch(stepsExplanationAnswered())}
    />
  );
}

import { useLayoutEffect, useState } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Screen } from '../../components/Screen';
import type { MeasurementStep } from '../../domain/measurementStep';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectMeasurementStep } from '../../redux/measurement/measurementSelectors';
import {
  openMeasurement,
  refreshMeasurement,
} from '../../redux/measurement/measurementThunks';
import { useServices } from '../../services/ServicesContext';
import { EntryStep } from './EntryStep';
import { ExitGuard } from './ExitGuard';
import { PauseStep } from './PauseStep';
import { PreparationStep } from './PreparationStep';
import { RepeatPauseStep } from './RepeatPauseStep';
import { RestStep } from './RestStep';
import { ResultStep } from './ResultStep';
import { UrgentAdviceStep } from './UrgentAdviceStep';

function renderStep(step: MeasurementStep) {
  switch (step.name) {
    case 'preparation':
      return <PreparationStep step={step} />;
    case 'rest':
      return <RestStep step={step} />;
    case 'entry':
      return <EntryStep step={step} />;
    case 'pause':
      return <PauseStep step={step} />;
    case 'repeatPause':
      return <RepeatPauseStep step={step} />;
    case 'urgentAdvice':
      return <UrgentAdviceStep step={step} />;
    case 'result':
      return <ResultStep step={step} />;
  }
}

export function MeasurementScreen() {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const step = useAppSelector(selectMeasurementStep);
  // Until the flow is opened, `step` may belong to a closed or expired one.
  const [isOpened, setIsOpened] = useState(false);

  useLayoutEffect(() => {
    dispatch(openMeasurement());
    setIsOpened(true);
    return appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        dispatch(refreshMeasurement());
      }
    });
  }, [appLifecycle, dispatch]);

  if (!isOpened || !step) {
    return <Screen />;
  }
  return (
    <>
      {renderStep(step)}
      {step.name !== 'entry' && <DoubleTapGuard />}
      <ExitGuard step={step} />
    </>
  );
}

import { createSelector } from '@reduxjs/toolkit';
import { findCountdownStep } from '../../domain/measurementStep';
import { selectPendingRepeat } from './adviceSelectors';
import { selectMeasurementFlow } from './measurementFlowSlice';
import {
  selectFlowReadings,
  selectOtherReadings,
} from './measurementSelectors';

export const selectCountdownStep = createSelector(
  [
    selectMeasurementFlow,
    selectFlowReadings,
    selectOtherReadings,
    selectPendingRepeat,
  ],
  findCountdownStep,
);

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  reduceMeasurementFlow,
  type MeasurementEvent,
  type MeasurementFlow,
} from '../../domain/measurementFlow';

interface MeasurementFlowState {
  flow: MeasurementFlow | null;
}

const initialState: MeasurementFlowState = { flow: null };

export const measurementFlowSlice = createSlice({
  name: 'measurementFlow',
  initialState,
  reducers: {
    measurementStarted(state, action: PayloadAction<MeasurementFlow>) {
      state.flow = action.payload;
    },
    measurementEventReceived(
      state,
      action: PayloadAction<{ event: MeasurementEvent; nowMs: number }>,
    ) {
      const { event, nowMs } = action.payload;
      state.flow &&= reduceMeasurementFlow(state.flow, event, nowMs);
    },
  },
  selectors: {
    selectMeasurementFlow: state => state.flow,
  },
});

export const { measurementEventReceived, measurementStarted } =
  measurementFlowSlice.actions;

export const { selectMeasurementFlow } = measurementFlowSlice.selectors;

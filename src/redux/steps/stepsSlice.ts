import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/localTime';
import type { StepsPermission } from '../../services/stepsSource';

interface StepsAccess {
  /** Null until the health store has answered on this phone. */
  permission: StepsPermission | null;
  hasRecentSteps: boolean;
}

interface StepsState extends StepsAccess {
  hasAnsweredExplanation: boolean;
  /** The latest date whose total this phone has compared with the step goal's progress. */
  lastImportedDate: LocalDate | null;
}

const initialState: StepsState = {
  permission: null,
  hasRecentSteps: false,
  hasAnsweredExplanation: false,
  lastImportedDate: null,
};

export const stepsSlice = createSlice({
  name: 'steps',
  initialState,
  reducers: {
    stepsAccessRead(state, { payload }: PayloadAction<StepsAccess>) {
      state.permission = payload.permission;
      state.hasRecentSteps = payload.hasRecentSteps;
    },
    stepsExplanationAnswered(state) {
      state.hasAnsweredExplanation = true;
    },
    stepsImported(state, action: PayloadAction<LocalDate>) {
      state.lastImportedDate = action.payload;
    },
  },
});

export const { stepsAccessRead, stepsExplanationAnswered, stepsImported } =
  stepsSlice.actions;

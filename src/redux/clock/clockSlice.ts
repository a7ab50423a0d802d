import {
  createSelector,
  createSlice,
  lruMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { toLocalDateTime } from '../../domain/localTime';

interface ClockState {
  nowMs: number;
  timeZone: string;
}

const initialState: ClockState = { nowMs: 0, timeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
  selectors: {
    selectNowMs: state => state.nowMs,
    selectTimeZone: state => state.timeZone,
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNowMs, selectTimeZone } = clockSlice.selectors;

export const selectLocalNow = createSelector(
  [selectNowMs, selectTimeZone],
  (nowMs, timeZone) => toLocalDateTime(new Date(nowMs), timeZone),
  // The default memoizer would keep one result for every minute.
  { memoize: lruMemoize },
);

export const selectToday = (state: { clock: ClockState }) =>
  selectLocalNow(state).date;

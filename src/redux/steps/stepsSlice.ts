import { createSlice } from '@reduxjs/toolkit';

export const stepsSlice = createSlice({
  name: 'steps',
  initialState: {},
  reducers: {},
});

import { createSlice } from '@reduxjs/toolkit';

export const measurementFlowSlice = createSlice({ name: 'measurementFlow', initialState: {}, reducers: {} });

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../storage/storedAccount';

interface AccountState {
  user: User | null;
  /** The user's records and reminders stay usable, but sync needs a sign-in. */
  isTokenExpired: boolean;
}

const initialState: AccountState = { user: null, isTokenExpired: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountOpened(state, action: PayloadAction<User | null>) {
      state.user = action.payload;
    },
    tokenRejected(state) {
      state.isTokenExpired = true;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectIsTokenExpired: state => state.isTokenExpired,
    selectIsSignedIn: state => state.user !== null && !state.isTokenExpired,
  },
});

export const { accountOpened, tokenRejected } = accountSlice.actions;
export const { selectUser, selectIsTokenExpired, selectIsSignedIn } =
  accountSlice.selectors;

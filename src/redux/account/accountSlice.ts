import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../storage/storedAccount';

interface AccountState {
  user: User | null;
  /** The user's records and reminders stay usable, but sync needs a sign-in. */
  isTokenExpired: boolean;
  /** The signed-out state follows the deletion of the previous account. */
  wasDeleted: boolean;
}

const initialState: AccountState = {
  user: null,
  isTokenExpired: false,
  wasDeleted: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountOpened(state, action: PayloadAction<User | null>) {
      state.user = action.payload;
    },
    accountDeleted(state) {
      state.wasDeleted = true;
    },
    tokenRejected(state) {
      state.isTokenExpired = true;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectIsTokenExpired: state => state.isTokenExpired,
    selectWasAccountDeleted: state => state.wasDeleted,
    selectIsSignedIn: state => state.user !== null && !state.isTokenExpired,
  },
});

export const { accountDeleted, accountOpened, tokenRejected } =
  accountSlice.actions;
export const {
  selectUser,
  selectIsTokenExpired,
  selectIsSignedIn,
  selectWasAccountDeleted,
} = accountSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@voltagora/domain';

interface AccountState {
  user: User | null;
}

const initialState: AccountState = {user: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Dispatched after the session's tokens are available. */
    signedIn(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    /** Every slice that holds account data removes it on this action. */
    signedOut(state) {
      state.user = null;
    },
  },
  selectors: {selectUser: state => state.user},
});

export const {signedIn, signedOut} = accountSlice.actions;
export const {selectUser} = accountSlice.selectors;

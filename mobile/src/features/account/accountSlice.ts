import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {User} from '@voltagora/domain';
import {accountApi} from '../../services/accountApi';

interface AccountState {
  user: User | null;
  /** The account whose session ended without a sign-out. Its data stays on the device, hidden. */
  expiredAccount: Pick<User, 'id' | 'email'> | null;
}

const initialState: AccountState = {user: null, expiredAccount: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Dispatched after the session's tokens are available. */
    signedIn: (_state, action: PayloadAction<User>) => ({
      user: action.payload,
      expiredAccount: null,
    }),
    /** Every slice that holds account data removes it on this action. */
    signedOut: () => initialState,
    /**
     * Dispatched when the server rejects the refresh token, and at a launch with auto sign-in off.
     * If another account signs in next, `signedOut` precedes its `signedIn`.
     */
    sessionExpired(state) {
      if (state.user) {
        state.expiredAccount = {id: state.user.id, email: state.user.email};
        state.user = null;
      }
    },
  },
  extraReducers: builder => {
    const {fetchAccount, updateAccount} = accountApi.endpoints;
    builder.addMatcher(
      isAnyOf(fetchAccount.matchFulfilled, updateAccount.matchFulfilled),
      (state, {payload: user}) => {
        if (state.user?.id === user.id) {
          state.user = user;
        }
      },
    );
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectExpiredAccount: state => state.expiredAccount,
  },
});

/** Dispatched at launch in place of `signedIn`, when the stored session continues. */
export const sessionRestored = createAction<User>('account/sessionRestored');

export const {signedIn, signedOut, sessionExpired} = accountSlice.actions;
export const {selectUser, selectUserId, selectExpiredAccount} =
  accountSlice.selectors;

export const isSessionStart = isAnyOf(signedIn, sessionRestored);

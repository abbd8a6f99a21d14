import type {RateLimit} from '../rateLimits/service';

// A mobile carrier puts thousands of shoppers behind one network address, so the limits on an
// address only bound load. The limits on an account are what stop guessing.

/** Registrations, logins and resets from one network address. */
export const CREDENTIAL_REQUEST_LIMIT: RateLimit = {
  name: 'credentialRequest',
  points: 3000,
  durationSeconds: 300,
};

/** Refreshes and logouts from one network address. */
export const TOKEN_REQUEST_LIMIT: RateLimit = {
  name: 'tokenRequest',
  points: 30_000,
  durationSeconds: 300,
};

/** Consecutive failed logins to one e-mail address from one network address. */
export const CLIENT_LOGIN_LIMIT: RateLimit = {
  name: 'clientLogin',
  points: 20,
  durationSeconds: 900,
};

/** The same from every network address. One client alone cannot reach it and lock the owner out. */
export const ACCOUNT_LOGIN_LIMIT: RateLimit = {
  name: 'accountLogin',
  points: 100,
  durationSeconds: 900,
};

/** Reset codes requested for one e-mail address. */
export const RESET_REQUEST_LIMIT: RateLimit = {
  name: 'resetRequest',
  points: 10,
  durationSeconds: 3600,
};

/** Password changes and deletions that one signed-in account attempts. */
export const PASSWORD_CHECK_LIMIT: RateLimit = {
  name: 'passwordCheck',
  points: 20,
  durationSeconds: 900,
};

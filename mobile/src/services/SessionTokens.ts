import {sessionSchema, type Session} from '@voltagora/domain';
import {Mutex} from 'async-mutex';
import type {PlatformServices} from '../platform';
import {createEmitter} from '../utils/emitter';
import {ApiError, hasErrorCode} from './apiError';
import type {SendRequest} from './httpClient';

interface SessionState {
  userId: string;
  accessToken: string | null;
  /** Null for a restored session until the first refresh reads the keychain. */
  refreshToken: string | null;
  isPersistent: boolean;
  pendingRefresh: Promise<string> | null;
}

type SessionPlatform = Pick<
  PlatformServices,
  'secureStorage' | 'crashReporter'
>;

/** Holds the customer's tokens in memory, and the refresh token of a persistent session in the keychain. */
export class SessionTokens {
  private state: SessionState | null = null;
  private readonly keychainMutex = new Mutex();
  private readonly expirations = createEmitter();
  /** Reports that the server rejected the refresh token. A network failure is never reported. */
  readonly onExpired = this.expirations.subscribe;

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly platform: SessionPlatform,
  ) {}

  async startSession(
    {accessToken, refreshToken, user}: Session,
    isPersistent: boolean,
  ): Promise<void> {
    this.state = {
      userId: user.id,
      accessToken,
      refreshToken,
      isPersistent,
      pendingRefresh: null,
    };
    await this.writeKeychain();
  }

  /** Resumes the session of `userId`, whose refresh token is in the keychain. Needs no network. */
  restoreSession(userId: string): void {
    this.state = {
      userId,
      accessToken: null,
      refreshToken: null,
      isPersistent: true,
      pendingRefresh: null,
    };
  }

  async setPersistent(isPersistent: boolean): Promise<void> {
    const {state} = this;
    if (state) {
      state.isPersistent = isPersistent;
      await this.loadRefreshToken(state);
      await this.writeKeychain();
    }
  }

  /** Forgets the tokens, and resolves with the refresh token that remains to be revoked. */
  async endSession(): Promise<string | null> {
    const {state} = this;
    this.state = null;
    const refreshToken =
      state && (await this.loadRefreshToken(state).catch(() => null));
    await this.writeKeychain();
    return refreshToken;
  }

  hasSession(): boolean {
    return this.state !== null;
  }

  /**
   * Runs `operation` with the Authorization header, and once more after a 401 and a refresh.
   * Rejects with `cancelled` when the session ends meanwhile, so no result reaches another account.
   */
  async runAuthorized<Result>(
    operation: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const {state} = this;
    if (!state) {
      throw new ApiError('unauthorized');
    }
    const runWithToken = async (token: string): Promise<Result> => {
      this.assertCurrent(state);
      const result = await operation({Authorization: `Bearer ${token}`});
      this.assertCurrent(state);
      return result;
    };
    const accessToken = await this.getAccessToken(state);
    try {
      return await runWithToken(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      if (state.accessToken === accessToken) {
        state.accessToken = null;
      }
      return runWithToken(await this.getAccessToken(state));
    }
  }

  private async getAccessToken(state: SessionState): Promise<string> {
    if (state.accessToken) {
      return state.accessToken;
    }
    state.pendingRefresh ??= this.refreshTokens(state).finally(() => {
      state.pendingRefresh = null;
    });
    return state.pendingRefresh;
  }

  private async refreshTokens(state: SessionState): Promise<string> {
    try {
      this.assertCurrent(state);
      const refreshToken = await this.loadRefreshToken(state);
      if (refreshToken === null) {
        throw new ApiError('unauthorized');
      }
      const session = await this.sendRequest({
        method: 'POST',
        route: '/auth/refresh',
        body: {refreshToken},
        schema: sessionSchema,
      });
      this.assertCurrent(state);
      // After a failed storage write, the stored account can be older than the token in the keychain.
      if (session.user.id !== state.userId) {
        throw new ApiError('unauthorized');
      }
      state.accessToken = session.accessToken;
      state.refreshToken = session.refreshToken;
      await this.writeKeychain();
      return session.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && state === this.state) {
        await this.endSession();
        this.expirations.emit();
      }
      throw error;
    }
  }

  private assertCurrent(state: SessionState): void {
    if (state !== this.state) {
      throw new ApiError('cancelled');
    }
  }

  private async loadRefreshToken(state: SessionState): Promise<string | null> {
    state.refreshToken ??=
      await this.platform.secureStorage.getSecret('refreshToken');
    return state.refreshToken;
  }

  // Writes run in sequence, so a rotation cannot finish after the removal of a sign-out.
  // A keychain failure leaves the session usable until the app closes.
  private writeKeychain(): Promise<void> {
    const {secureStorage, crashReporter} = this.platform;
    return this.keychainMutex
      .runExclusive(() => {
        const refreshToken =
          this.state?.isPersistent && this.state.refreshToken;
        return refreshToken
          ? secureStorage.setSecret('refreshToken', refreshToken)
          : secureStorage.removeSecret('refreshToken');
      })
      .catch(error => crashReporter.reportError(error));
  }
}

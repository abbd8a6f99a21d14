import {DEVICE_TOKEN_HEADER} from '@voltagora/domain';
import {Mutex} from 'async-mutex';
import type {SecureStorage} from '../platform';
import {isTransientError} from './apiError';
import type {HttpRequest, SendRequest} from './httpClient';

export interface Revocation {
  type: 'refreshToken' | 'deviceToken';
  token: string;
}

function createRevocationRequest({type, token}: Revocation): HttpRequest<void> {
  return type === 'refreshToken'
    ? {method: 'POST', route: '/auth/logout', body: {refreshToken: token}}
    : {
        method: 'DELETE',
        route: '/device',
        headers: {[DEVICE_TOKEN_HEADER]: token},
      };
}

/** Tokens that the app no longer uses, kept in the keychain until the server has revoked them. */
export class RevocationQueue {
  private readonly storageMutex = new Mutex();
  private readonly sendMutex = new Mutex();

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly secureStorage: SecureStorage,
  ) {}

  addRevocation(revocation: Revocation): Promise<void> {
    return this.updateRevocations(revocations => [...revocations, revocation]);
  }

  /** Stops at the first transient failure. A token that the server refuses is already invalid. */
  sendRevocations(): Promise<void> {
    return this.sendMutex.runExclusive(async () => {
      const revocations = await this.storageMutex.runExclusive(() =>
        this.readRevocations(),
      );
      for (const revocation of revocations) {
        try {
          await this.sendRequest(createRevocationRequest(revocation));
        } catch (error) {
          if (isTransientError(error)) {
            return;
          }
        }
        await this.updateRevocations(stored =>
          stored.filter(({token}) => token !== revocation.token),
        );
      }
    });
  }

  private async readRevocations(): Promise<Revocation[]> {
    return JSON.parse(
      (await this.secureStorage.getSecret('pendingRevocations')) ?? '[]',
    );
  }

  private updateRevocations(
    applyChange: (revocations: Revocation[]) => Revocation[],
  ): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const revocations = applyChange(await this.readRevocations());
      await (revocations.length > 0
        ? this.secureStorage.setSecret(
            'pendingRevocations',
            JSON.stringify(revocations),
          )
        : this.secureStorage.removeSecret('pendingRevocations'));
    });
  }
}

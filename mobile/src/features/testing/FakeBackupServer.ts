import {backupUpdateSchema, type Backup} from '@voltagora/domain';
import {FakeShopServer, type FakeRequest} from './FakeShopServer';

/** Adds `/account/backup`, without the limit on stored favourites. */
export class FakeBackupServer extends FakeShopServer {
  readonly backupsByUserId = new Map<string, Backup>();

  listFavouriteIds(userId: string) {
    return this.backupsByUserId
      .get(userId)
      ?.favourites.map(item => item.productId)
      .sort();
  }

  applyUpdate(userId: string, body: unknown) {
    const {settings, addedFavourites, removedProductIds} =
      backupUpdateSchema.parse(body);
    const stored = this.backupsByUserId.get(userId);
    const replacedIds = [
      ...removedProductIds,
      ...addedFavourites.map(item => item.productId),
    ];
    this.backupsByUserId.set(userId, {
      settings: {...stored?.settings, ...settings},
      favourites: (stored?.favourites ?? [])
        .filter(item => !replacedIds.includes(item.productId))
        .concat(addedFavourites),
      updatedAt: new Date().toISOString(),
    });
  }

  override handleRequest(request: FakeRequest) {
    const userId = this.userIdsByAccessToken.get(
      String(request.headers.Authorization),
    );
    if (!userId || !request.route.endsWith(' /account/backup')) {
      return super.handleRequest(request);
    }
    this.requests.push(request);
    if (request.route.startsWith('DELETE')) {
      this.backupsByUserId.delete(userId);
      return {status: 204};
    }
    if (request.route.startsWith('PATCH')) {
      this.applyUpdate(userId, request.body);
    }
    return {
      status: 200,
      data: {backup: this.backupsByUserId.get(userId) ?? null},
    };
  }
}

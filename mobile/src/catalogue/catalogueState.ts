import type {WebOffer} from '@voltagora/domain';
import {createEmitter} from '../utils/emitter';
import {OfferPricing} from './offerPricing';
import {CatalogueView} from './query/catalogueView';
import type {CatalogueDatabase} from './storage/database';
import type {CatalogueSnapshot} from './types';

/** Timers pause while a phone sleeps and ignore clock changes, so a long wait is divided. */
const MAX_EXPIRY_DELAY_MS = 30_000;

/** The published view and snapshot. Replaces both after each commit and when an offer expires. */
export class CatalogueState {
  readonly changes = createEmitter();
  view: CatalogueView;
  snapshot: CatalogueSnapshot;
  private readonly getNowMs: () => number;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    database: CatalogueDatabase,
    offers: readonly WebOffer[],
    getNowMs: () => number,
  ) {
    this.getNowMs = getNowMs;
    this.view = new CatalogueView(
      database,
      new OfferPricing(offers, getNowMs()),
    );
    this.snapshot = this.createSnapshot(0, this.view.pricing.activeOffers);
    this.scheduleExpiryCheck();
  }

  /** Starts a new version. `offers` is given when the stored offers or their validity changed. */
  publishVersion(
    database: CatalogueDatabase,
    offers?: readonly WebOffer[],
  ): void {
    const pricing = offers
      ? new OfferPricing(offers, this.getNowMs())
      : this.view.pricing;
    const {version, activeOffers} = this.snapshot;
    const hasSameOffers =
      activeOffers.length === pricing.activeOffers.length &&
      activeOffers.every(
        (offer, index) => offer === pricing.activeOffers[index],
      );
    this.view = new CatalogueView(database, pricing);
    this.scheduleExpiryCheck();
    this.setSnapshot(
      this.createSnapshot(
        version + 1,
        hasSameOffers ? activeOffers : pricing.activeOffers,
      ),
    );
  }

  /** Publishes the manifest's `lastSyncAtMs`, which changes no read and so keeps the version. */
  publishSyncTime(): void {
    const {version, activeOffers} = this.snapshot;
    this.setSnapshot(this.createSnapshot(version, activeOffers));
  }

  checkOfferExpiry(): void {
    const {database, pricing} = this.view;
    if (!pricing.isValidAt(this.getNowMs())) {
      this.publishVersion(database, pricing.storedOffers);
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.expiryTimer);
  }

  private createSnapshot(
    version: number,
    activeOffers: readonly WebOffer[],
  ): CatalogueSnapshot {
    const {productCount, lastSyncAtMs} = this.view.database.manifest;
    return {version, productCount, lastSyncAtMs, activeOffers};
  }

  private setSnapshot(snapshot: CatalogueSnapshot): void {
    this.snapshot = snapshot;
    this.changes.emit();
  }

  private scheduleExpiryCheck(): void {
    clearTimeout(this.expiryTimer);
    const {storedOffers, validUntilMs} = this.view.pricing;
    if (storedOffers.length > 0 && !this.isClosed) {
      this.expiryTimer = setTimeout(
        () => {
          this.checkOfferExpiry();
          this.scheduleExpiryCheck();
        },
        Math.min(validUntilMs - this.getNowMs(), MAX_EXPIRY_DELAY_MS),
      );
    }
  }
}

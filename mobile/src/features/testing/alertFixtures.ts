import {buildProduct} from '../../catalogue/testing/fixtures';
import {selectAlerts} from '../alerts/alertsSelectors';
import {toggleAlert} from '../alerts/alertsThunks';
import type {TestApp} from './launchTestApp';

export function pressAlertBell(
  app: TestApp,
  productId: string,
  priceEuros = 100,
) {
  const effectivePrice = {
    priceCents: priceEuros * 100,
    previousPriceCents: null,
    offer: null,
  };
  return app.runAction(
    toggleAlert({...buildProduct(productId), effectivePrice}),
  );
}

/** Returns the listed baseline prices in euros by product id. */
export function getListedAlerts(app: TestApp) {
  return new Map(
    selectAlerts(app.store.getState()).map(alert => [
      alert.productId,
      alert.baselinePriceCents / 100,
    ]),
  );
}

export function getDeviceToken(app: TestApp) {
  return app.platform.secureStorage.secrets.get('deviceToken')!;
}

import {getProductButtons, waitForCatalogue} from './support/browsing';
import {expect, test} from './support/fixtures';

test('syncs at first launch and shows products on Home', async ({openApp}) => {
  const app = await openApp({reducedMotion: 'no-preference'});
  await waitForCatalogue(app);
  await expect(getProductButtons(app).first()).toBeVisible();
  await app.expectAccessible();
  await app.saveScreenshots('smoke');
});

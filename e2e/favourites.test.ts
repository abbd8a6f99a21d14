import {backupResponseSchema} from '@voltagora/domain';
import {KNOWN_PRODUCTS} from '../dev/seed/knownProducts';
import {readProductNames, waitForCatalogue} from './support/browsing';
import {
  auditScreen,
  openMoreRow,
  registerCustomer,
  submitSignIn,
  type Customer,
} from './support/customer';
import {expect, test} from './support/fixtures';
import {
  expectToast,
  getSwitch,
  pressDialogButton,
  switchMoreRow,
  toggleFavourites,
} from './support/settings';

const {priced20, priced100, flagship, outOfStock, withoutLinks, ean8, upcA} =
  KNOWN_PRODUCTS;

async function readBackup(customer: Customer) {
  const {backup} = backupResponseSchema.parse(
    await customer.sendRequest('GET', '/account/backup'),
  );
  return (
    backup && {...backup.settings, favouriteCount: backup.favourites.length}
  );
}

test('acceptance check 10: Clear all empties five favourites after confirmation', async ({
  openApp,
}) => {
  const app = await openApp();
  await waitForCatalogue(app);
  await toggleFavourites(app, [
    priced20,
    withoutLinks,
    outOfStock,
    priced100,
    flagship,
  ]);
  const speaker = await app.admin.getProductByCode(priced100.code);
  await app.admin.updateProduct(speaker.id, {price: 89});
  await app.admin.sendRequest('DELETE', `/admin/products/${withoutLinks.code}`);

  await openMoreRow(app, 'Favourites 5');
  await expect(app.getByText('Discontinued')).toBeVisible();
  await auditScreen(app, 'favourites');

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await app.pressButton('Favourites');
  await expect(app.getByText('€89.00')).toBeVisible();
  await app.pressButton(`Remove ${withoutLinks.name}`);
  await expect(app.getByText('4 of 200 favourites')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getByText('5 of 200 favourites')).toBeVisible();
  await app.pressButton(`Add ${priced100.name} to basket`);
  await app.pressButton('View basket');
  await expect(app.getTab('Basket')).toHaveAccessibleName(/1/);
  await app.openTab('Home');

  await app.pressButton('Clear all');
  await auditScreen(app, 'favourites-confirm');
  await pressDialogButton(app, 'Cancel');
  await expect(app.getByText('5 of 200 favourites')).toBeVisible();
  await app.pressButton('Clear all');
  await pressDialogButton(app, 'Clear favourites');
  await expect(app.getByText('No favourites yet')).toBeVisible();
  await auditScreen(app, 'favourites-empty');
});

test('restores a backup on a second phone, hides it from another account, and deletes it', async ({
  openApp,
}) => {
  const oldPhone = await openApp();
  const customer = await registerCustomer(oldPhone.admin);
  await toggleFavourites(oldPhone, [ean8]);
  await openMoreRow(oldPhone, 'Settings');
  await getSwitch(oldPhone, 'Cloud backup').click();
  await submitSignIn(oldPhone, customer);
  await expect(getSwitch(oldPhone, 'Cloud backup Last saved')).toBeChecked();
  await getSwitch(oldPhone, 'Push notifications').click();
  await getSwitch(oldPhone, 'Use mobile data').click();
  await toggleFavourites(oldPhone, [upcA]);
  const expectedBackup = {
    pushEnabled: true,
    mobileDataSync: true,
    favouriteCount: 2,
  };
  await expect.poll(() => readBackup(customer)).toMatchObject(expectedBackup);

  const newPhone = await openApp();
  await toggleFavourites(newPhone, [flagship]);
  await openMoreRow(newPhone, 'Sign in');
  await submitSignIn(newPhone, customer);
  await expect(newPhone.getByText('Restore your backup')).toBeVisible();
  await auditScreen(newPhone, 'more-signed-in');
  await newPhone.pressButton(/^Settings/);
  await getSwitch(newPhone, 'Cloud backup').click();
  await expect(newPhone.getByRole('dialog')).toContainText('2 favourites');
  await auditScreen(newPhone, 'backup-restore');
  await pressDialogButton(newPhone, 'Cancel');
  await expect(getSwitch(newPhone, 'Cloud backup')).not.toBeChecked();
  expect(await readBackup(customer)).toMatchObject(expectedBackup);

  await switchMoreRow(newPhone, 'Restore your backup');
  await pressDialogButton(newPhone, 'Restore');
  await expectToast(newPhone, 'Your backup is restored');
  await newPhone.pressButton(/^Settings/);
  await expect(newPhone.getByText('3 products')).toBeVisible();
  await expect(getSwitch(newPhone, 'Use mobile data')).toBeChecked();
  await expect(getSwitch(newPhone, 'Push notifications')).not.toBeChecked();
  await expect(getSwitch(newPhone, 'Cloud backup Last saved')).toBeChecked();

  await newPhone.pressButton(/^Sign out/);
  await auditScreen(newPhone, 'backup-sign-out');
  await pressDialogButton(newPhone, 'Sign out');
  const otherCustomer = await registerCustomer(newPhone.admin);
  await newPhone.pressButton('Sign in');
  await submitSignIn(newPhone, otherCustomer);
  await expect(getSwitch(newPhone, 'Cloud backup')).not.toBeChecked();
  await switchMoreRow(newPhone, 'Favourites');
  await expect(newPhone.getByText('No favourites yet')).toBeVisible();
  expect(await readBackup(otherCustomer)).toBeNull();

  await oldPhone.pressButton(/^Restore from backup/);
  await pressDialogButton(oldPhone, 'Restore');
  await getSwitch(oldPhone, 'Cloud backup').click();
  await auditScreen(oldPhone, 'backup-stop');
  await pressDialogButton(oldPhone, 'Turn off and delete copy');
  await expect.poll(() => readBackup(customer)).toBeNull();
  await switchMoreRow(oldPhone, 'Favourites');
  await expect
    .poll(() => readProductNames(oldPhone))
    .toEqual([flagship.name, upcA.name, ean8.name]);
});

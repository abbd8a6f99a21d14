import {
  ADDRESS,
  auditScreen,
  fillFields,
  getField,
  openMoreRow,
  registerCustomer,
  signIn,
} from './support/customer';
import {expect, test, type App} from './support/fixtures';

async function openSignIn(app: App) {
  await app.device.openDeepLink('voltagora://order/unknown');
  await app.pressButton('Sign in');
}

function logIn(app: App, email: string, password: string) {
  return app.admin.sendRequest('POST', '/auth/login', {email, password});
}

test('reports each sign-in failure without losing the input, and stays signed in until the session ends', async ({
  openApp,
}) => {
  const app = await openApp();
  const {email, password, endOtherSessions} = await registerCustomer(app.admin);
  await openSignIn(app);
  await auditScreen(app, 'auth-sign-in');
  await app.pressButton('Sign in');
  await expect(app.getByText('Enter your e-mail address.')).toBeVisible();
  await expect(getField(app, 'E-mail')).toBeFocused();

  await fillFields(app, {
    'E-mail': ` ${email.toUpperCase()} `,
    Password: 'wrong',
  });
  await app.pressButton('Sign in');
  await expect(
    app.getByText('That e-mail and password don’t match.'),
  ).toBeVisible();
  await auditScreen(app, 'auth-sign-in-error');

  await fillFields(app, {Password: password});
  app.cutServer();
  await app.pressButton('Sign in');
  await expect(app.getByText('We couldn’t reach the shop')).toBeVisible();
  app.restoreServer();
  await app.pressButton('Retry');
  await expect
    .poll(() => app.device.getStorageItem('persist:account'))
    .toContain(email);

  await app.device.updateState({connectionType: 'offline'});
  await app.relaunchApp();
  await openMoreRow(app, 'Account');
  await expect(
    app.getByText('Changes to your account need a connection'),
  ).toBeVisible();
  await expect(app.getByText(email)).toBeVisible();

  await endOtherSessions();
  await app.device.updateState({connectionType: 'wifi'});
  await expect(app.getByText('Welcome back')).toBeVisible();
  await auditScreen(app, 'auth-expired');
  await app.pressButton(/^Sign out of this phone/);
  await app.pressButton('Sign out');
  await expect
    .poll(() => app.device.getStorageItem('persist:account'))
    .not.toContain(email);
});

test('registers after field errors and a taken e-mail address', async ({
  openApp,
}) => {
  const app = await openApp();
  const {email} = await registerCustomer(app.admin);
  await openSignIn(app);
  await app.pressButton(/^Create an account/);
  await fillFields(app, {
    'Full name': 'Γιώργος Δήμου',
    Phone: '69',
    'E-mail': email,
    Password: 'short',
  });
  await app.pressButton('Create account');
  await expect(app.getByText('Enter a phone number like')).toBeVisible();
  await expect(app.getByText('Use at least 8 characters.')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await fillFields(app, {Phone: '691 234 5678', Password: 'a longer password'});
  await app.pressButton('Create account');
  await expect(
    app.getByText('An account with this e-mail already exists.'),
  ).toBeVisible();
  await auditScreen(app, 'auth-register');

  await fillFields(app, {'E-mail': 'giorgos@example.com'});
  await app.pressButton('Create account');
  await expect(app.getByText('Order not found')).toBeVisible();
  expect(
    await logIn(app, 'giorgos@example.com', 'a longer password'),
  ).toMatchObject({user: {name: 'Γιώργος Δήμου'}});
});

test('resets the password with the code from the inbox and signs in', async ({
  openApp,
}) => {
  const app = await openApp();
  const {email} = await registerCustomer(app.admin);
  const readCode = () =>
    app.inbox
      .find(mail => mail.to.includes(email))
      ?.text.match(/(?<![\w.])\d{8}\b/)?.[0];
  await openSignIn(app);
  await fillFields(app, {'E-mail': email});
  await app.pressButton('Forgot your password?');
  await auditScreen(app, 'auth-reset');
  await app.pressButton('Send code');
  await expect.poll(readCode).toBeDefined();

  const wrongCode = readCode()!.replace(/\d/, digit =>
    String((Number(digit) + 1) % 10),
  );
  await fillFields(app, {
    'Reset code': wrongCode,
    'New password': 'my new password',
  });
  await app.pressButton('Save and sign in');
  await expect(
    app.getByText('That code is wrong or has expired.'),
  ).toBeVisible();
  await auditScreen(app, 'auth-reset-code');

  await fillFields(app, {'Reset code': readCode()!});
  await app.pressButton('Save and sign in');
  await expect(app.getByText('Order not found')).toBeVisible();
  expect(await logIn(app, email, 'my new password')).toMatchObject({
    user: {email},
  });
});

test('edits the name, addresses and invoice details, and keeps a form through failures', async ({
  openApp,
}) => {
  const app = await openApp();
  const customer = await registerCustomer(app.admin);
  await signIn(app, customer);
  await openMoreRow(app, 'Account');
  await auditScreen(app, 'account');

  await app.pressButton('Add an address');
  await fillFields(app, {
    Street: 'Tsimiski',
    Number: '7',
    Postcode: '54624',
    City: 'Thessaloniki',
    Region: 'Macedonia',
  });
  await app.pressButton('Cancel');
  await app.pressButton('Keep editing');
  app.cutServer();
  await app.pressButton('Save');
  await expect(app.getByRole('dialog')).toContainText(
    'We couldn’t reach the shop',
  );
  await auditScreen(app, 'account-address');
  app.restoreServer();
  await app.pressButton('Save');
  await expect(app.getByText('Tsimiski 7, Thessaloniki 546 24')).toBeVisible();

  await app.pressButton(new RegExp(`^Remove ${ADDRESS.street}`));
  await app.pressButton('Remove');
  await expect(app.getByText(ADDRESS.street)).toBeHidden();
  await app.pressButton(/^Name and phone/);
  await fillFields(app, {'Full name': 'Maria Dimou'});
  await app.pressButton('Save');
  await expect(app.getByRole('heading', {name: 'Maria Dimou'})).toBeVisible();

  await app.pressButton('Add a company');
  await fillFields(app, {'Company name': 'Unsaved'});
  await app.pressButton('Cancel');
  await expect(app.getByRole('dialog')).toHaveCount(1);
  await auditScreen(app, 'account-discard');
  await app.pressButton('Discard');
  await expect(app.getByRole('dialog')).toHaveCount(0);

  await app.pressButton('Add a company');
  await fillFields(app, {
    'Company name': 'Dimou Studio',
    'Tax ID': '094014201',
    'Tax office': 'Athens A',
    'Business activity': 'Design',
  });
  await customer.endOtherSessions();
  await app.pressButton('Save');
  await fillFields(app, {Password: customer.password});
  await app.pressButton('Sign in');
  await app.pressButton('Save');
  await expect(app.getByText('Tax ID 094014201 · Athens A')).toBeVisible();
  expect(await customer.sendRequest('GET', '/account')).toMatchObject({
    name: 'Maria Dimou',
    addresses: [{street: 'Tsimiski'}],
    invoiceDetails: {companyName: 'Dimou Studio'},
  });
});

test('changes the password and deletes the account, each only with the current password', async ({
  openApp,
}) => {
  const app = await openApp();
  const {email, password} = await registerCustomer(app.admin);
  await signIn(app, {email, password});
  await openMoreRow(app, 'Account');

  await app.pressButton('Change password');
  await fillFields(app, {
    'Current password': 'wrong',
    'New password': 'my new password',
  });
  await app.pressButton('Save');
  await expect(app.getByText('That password isn’t right.')).toBeVisible();
  await auditScreen(app, 'account-password');
  await fillFields(app, {'Current password': password});
  await app.pressButton('Save');

  await app.pressButton('Delete account');
  await fillFields(app, {Password: password});
  await app.pressButton('Delete my account');
  await expect(app.getByText('That password isn’t right.')).toBeVisible();
  await auditScreen(app, 'account-delete');
  await fillFields(app, {Password: 'my new password'});
  await app.pressButton('Delete my account');
  await expect(app.getByText('You’re signed out')).toBeVisible();
  await expect(logIn(app, email, 'my new password')).rejects.toThrow(
    'invalid_credentials',
  );
});

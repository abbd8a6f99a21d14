import {retailerSchema} from '@voltagora/domain';
import {expect, test} from 'vitest';
import {startServerForTest} from '../../testing/serverLifecycle';

test('starts with empty sections and replaces only those that a change names', async () => {
  const {api, admin} = await startServerForTest();
  const initial = retailerSchema.parse((await api.get('/retailer')).body);
  const seller = {
    legalName: 'Voltagora S.A.',
    address: 'Ermou 1',
    taxId: '123456789',
    taxOffice: 'Athens',
  };
  expect(initial).toMatchObject({contact: null, seller: null, terms: null});

  await admin
    .patch('/admin/retailer')
    .send({seller, terms: 'Terms'})
    .expect(200);
  await admin
    .patch('/admin/retailer')
    .send({vatRatePercent: 19, terms: null})
    .expect(200);
  await admin.patch('/admin/retailer').send({vatRate: 13}).expect(400);

  await api
    .get('/retailer')
    .expect(200, {...initial, seller, vatRatePercent: 19});
});

import { buildEntitlement } from '../../../dev/billing/fakeBilling';
import { createApiBillingService } from '../../../src/features/billing/apiBillingService';
import { signInDevice } from '../../support/signIn';
import { createTestDevice } from '../../support/testDevice';

test('a signed-out user is free without a request', async () => {
  const { services, api } = await createTestDevice();

  expect((await createApiBillingService(services).getEntitlement()).tier).toBe('free');
  expect(api.requestLog).toEqual([]);
});

test('a signed-in user has the entitlement of the account', async () => {
  const device = await createTestDevice();
  const entitlement = buildEntitlement('active');
  device.api.addRoute('GET', '/billing/entitlement', ({ request }) =>
    request.headers.get('Authorization')?.startsWith('Bearer ') ? entitlement : null,
  );
  await signInDevice(device);

  expect(await createApiBillingService(device.services).getEntitlement()).toEqual(entitlement);
});

test('the offers come from the API', async () => {
  const { services, api } = await createTestDevice();
  const offers = [{ plan: 'lifetime', priceEur: 29.99, trialDays: 0 }];
  api.addRoute('GET', '/billing/offers', () => ({ offers }));

  expect(await createApiBillingService(services).getOffers()).toEqual(offers);
});

test('a purchase is unavailable with no store connected', async () => {
  const { services } = await createTestDevice();

  expect(await createApiBillingService(services).purchase('yearly')).toEqual({
    status: 'unavailable',
  });
});

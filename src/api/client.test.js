import {setUpTestPhone} from '../../dev/testing/testPhone';
import {createApiClient, isTransientError} from './client';

const INSTALL_ID = '0b9f3c1e-52a4-4d7b-9c61-2f8e7a5d4c30';

const phone = setUpTestPhone();

function registerInstall(config) {
  const client = createApiClient({
    baseUrl: phone.api.url,
    getInstallId: () => INSTALL_ID,
  });
  return client.post('/installs', undefined, config);
}

test('sends the install ID', async () => {
  const {data} = await registerInstall();

  expect(data.installId).toBe(INSTALL_ID);
});

test("rejects with the server's errorCode and Retry-After", async () => {
  phone.api.refuseRequests('registerInstall', 'rate_limited', {
    retryAfterSeconds: 7,
  });

  await expect(registerInstall()).rejects.toMatchObject({
    errorCode: 'rate_limited',
    status: 429,
    retryAfterMs: 7000,
  });
});

test('rejects with network_error when no response arrives', async () => {
  phone.api.holdResponses('registerInstall');

  const error = await registerInstall({timeout: 1}).catch(reason => reason);

  expect(error.errorCode).toBe('network_error');
  expect(isTransientError(error)).toBe(true);
});

test.each([
  ['rate_limited', true],
  ['service_unavailable', true],
  ['storage_full', true],
  ['quota_exceeded', false],
  ['not_found', false],
])('isTransientError of %s is %s', async (errorCode, expected) => {
  phone.api.refuseRequests('registerInstall', errorCode);

  expect(await registerInstall().catch(isTransientError)).toBe(expected);
});

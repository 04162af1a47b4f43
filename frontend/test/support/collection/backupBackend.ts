import { AxiosError } from 'axios';
import { TEST_CUSTOMERS } from '../../../../backend/dev/testLogins';
import { startBackendProcess } from '../backendProcess';
import { createTestDevice } from './TestDevice';

/**
 * Runs a real backend for the current test file and empties every backup before each test.
 * Returns a function that creates a signed-in device.
 */
export function setUpBackupBackend() {
  let backend;
  const createDevice = (customer = TEST_CUSTOMERS.isla) => createTestDevice(backend, customer);

  beforeAll(async () => {
    backend = await startBackendProcess();
  });
  afterAll(() => backend.dispose());
  beforeEach(async () => {
    for (const customer of [TEST_CUSTOMERS.isla, TEST_CUSTOMERS.rowan]) {
      await eraseBackup(await createDevice(customer));
    }
  });

  return createDevice;
}

export function eraseBackup(device) {
  return device.httpClient.delete('/me/data');
}

export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

import { seedSampleData } from '../../../dev/sampleData/seedSampleData.ts';
import { TEST_CUSTOMERS } from '../../../dev/testLogins.ts';
import { loadLaunchContent } from '../../../src/services/launchContent.service.ts';
import { createTestContext, startTestServer } from '../../support/testServer.ts';

/** Starts a server with the development sample data. */
export async function startSampleServer(context = createTestContext()) {
  loadLaunchContent(context);
  seedSampleData(context);
  const server = await startTestServer(context);
  return { ...server, rowanClient: server.createCustomerClient(TEST_CUSTOMERS.rowan) };
}

import { pino } from 'pino';
import { createAppContext } from '../src/config/context.ts';
import { runServer } from '../src/lifecycle.ts';
import { listCrystalPhotos } from '../src/services/guide/crystalPhoto.service.ts';
import { loadLaunchContent } from '../src/services/launchContent.service.ts';
import { createDevEnvironment } from './environment.ts';
import { seedSampleData } from './sampleData/seedSampleData.ts';
import { seedStaff } from './staff.ts';
import { TEST_CUSTOMERS, TEST_LIVE_RESERVATION_CODE, TEST_PASSWORD } from './testLogins.ts';
import { TEST_STAFF } from './testStaff.ts';
import { startFakeWebsite } from './website/startFakeWebsite.ts';

const context = createAppContext(createDevEnvironment(process.env));
// The production logger omits most error messages, and sample data needs no such protection.
context.logger = pino({ level: context.environment.LOG_LEVEL });
loadLaunchContent(context);
seedSampleData(context);
await seedStaff(context);
const websiteServer = await startFakeWebsite(context.environment);

console.log(`API: ${context.environment.PUBLIC_URL}/api/v1`);
console.log(`Back office: ${context.environment.PUBLIC_URL}/admin`);
console.log(`Website: ${context.environment.WEBSITE_URL}`);
for (const { email } of Object.values(TEST_CUSTOMERS)) {
  console.log(`Test customer: ${email} / ${TEST_PASSWORD}`);
}
console.log(`Test staff: ${TEST_STAFF.email} / ${TEST_STAFF.password}`);
console.log(`Test claim code: ${TEST_LIVE_RESERVATION_CODE}`);
if (listCrystalPhotos(context).length === 0 && !context.environment.PHOTO_DIRECTORY) {
  console.log('No photographs are stored. Run "npm run import:photos" to download them.');
}
await runServer(context);
websiteServer?.close().closeAllConnections();

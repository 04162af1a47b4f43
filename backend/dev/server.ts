import { createAppContext } from '../src/config/context.ts';
import { runServer } from '../src/lifecycle.ts';
import { loadLaunchContent } from '../src/services/launchContent.service.ts';
import { createDevEnvironment } from './environment.ts';

const context = createAppContext(createDevEnvironment(process.env));
loadLaunchContent(context);
console.log(`API: ${context.environment.PUBLIC_URL}/api/v1`);
await runServer(context);

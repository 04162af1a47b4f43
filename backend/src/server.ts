import { createAppContext } from './config/context.ts';
import { parseEnvironment } from './config/environment.ts';
import { runServer } from './lifecycle.ts';
import { loadLaunchContent } from './services/launchContent.service.ts';

const context = createAppContext(parseEnvironment(process.env));
loadLaunchContent(context);
await runServer(context);

import {pino} from 'pino';

import {runMain} from './common/run-main.ts';
import {parseServerConfig} from './config/server-config.ts';
import {createApp} from './create-app.ts';

async function bootstrap(): Promise<void> {
  const config = parseServerConfig(process.env);
  const logger = pino();
  const app = await createApp(config, logger);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], {useProcessExit: true});
  await app.listen(config.port);
  logger.info({url: await app.getUrl()}, 'server listening');
}

await runMain(bootstrap);

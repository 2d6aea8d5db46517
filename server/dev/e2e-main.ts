import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createTemporaryDatabase, dropDatabase} from './databases.ts';
import {startDevServer} from './dev-server.ts';
import {runMain} from '../src/common/run-main.ts';

/** The listeners stay, because npm forwards a signal that the process group has also received. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runMain(async () => {
  const stopSignal = waitForStopSignal();
  const databaseUrl = await createTemporaryDatabase('e2e');
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'noonmark-media-'));
  try {
    const app = await startDevServer({
      MEDIA_DIRECTORY: mediaDirectory,
      ...process.env,
      DATABASE_URL: databaseUrl,
    });
    await stopSignal;
    app.getHttpServer().closeAllConnections();
    await app.close();
  } finally {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, {recursive: true});
  }
});

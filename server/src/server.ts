import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { requireCurrentSchema } from './db/migrations.js';
import { createDependencies, type Dependencies } from './dependencies.js';
import { createConfigError } from './utils/errors.js';
import { startWorker } from './worker/worker.js';

/** Below the 30 seconds that process managers commonly wait before SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;

interface RunningServer {
  dependencies: Dependencies;
  port: number;
  /** Stops accepting work, waits for running requests and background jobs, then disconnects. */
  stop(): Promise<void>;
}

async function prepareStorageDirectory({ FILE_STORAGE_DIRECTORY }: Config): Promise<void> {
  try {
    await mkdir(FILE_STORAGE_DIRECTORY, { recursive: true, mode: 0o700 });
    await access(FILE_STORAGE_DIRECTORY, constants.W_OK);
  } catch (error) {
    throw createConfigError('FILE_STORAGE_DIRECTORY', error);
  }
}

async function drainHttpServer(httpServer: Server): Promise<void> {
  // `close` ends only idle connections. A busy keep-alive one would go on sending requests.
  httpServer.keepAliveTimeout = 1;
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await once(httpServer.close(), 'close');
}

/** Starts the HTTP server and the background worker. */
export async function startServer(config: Config): Promise<RunningServer> {
  await prepareStorageDirectory(config);
  await requireCurrentSchema(config.DATABASE_URL);
  const dependencies = createDependencies(config);
  // Listening comes first, so that a port in use fails before any job has been locked.
  const httpServer = createServer(createApp(dependencies)).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  const worker = await startWorker(dependencies);

  async function stop() {
    await Promise.all([drainHttpServer(httpServer), worker.stop()]);
    await dependencies.pool.end();
  }

  return { dependencies, port: (httpServer.address() as AddressInfo).port, stop };
}

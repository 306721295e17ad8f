import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { createDependencies, type Dependencies } from './dependencies.js';
import { startWorker } from './worker/worker.js';

export interface RunningServer {
  dependencies: Dependencies;
  port: number;
  /** Stops accepting work, waits for running requests and background jobs, then disconnects. */
  stop(): Promise<void>;
}

/** Starts the HTTP server and the background worker. */
export async function startServer(config: Config): Promise<RunningServer> {
  const dependencies = createDependencies(config);
  const worker = await startWorker(dependencies);
  const httpServer = createServer(createApp(dependencies)).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  async function stop() {
    await Promise.all([once(httpServer.close(), 'close'), worker.stop()]);
    await dependencies.pool.end();
  }

  return { dependencies, port: (httpServer.address() as AddressInfo).port, stop };
}

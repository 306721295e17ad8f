import { runCommand } from './command.js';
import { loadConfig } from './config.js';
import { startServer } from './server.js';

await runCommand(async () => {
  // The listeners stay, because a process manager and npm may each deliver the same signal.
  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await startServer(loadConfig(process.env));
  const { logger } = server.dependencies;
  logger.info({ port: server.port }, 'Server is listening');

  const signal = await stopSignal;
  logger.info({ signal }, 'Server is stopping');
  await server.stop();
});

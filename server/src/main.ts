import { loadConfig } from './config.js';
import { startServer } from './server.js';

const server = await startServer(loadConfig(process.env));
server.dependencies.logger.info({ port: server.port }, 'Server is listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}

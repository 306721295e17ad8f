import { once } from 'node:events';
import { createServer } from 'node:net';
import concurrently from 'concurrently';
import { LOOPBACK_HOST, ports } from '../server/dev/ports';
import { pollUntil } from './pollUntil';
import { checkServerPrerequisites, exitWithMessage } from './prerequisites';
import { testLogins } from './testLogins';

const STARTUP_TIMEOUT_MS = 300_000;
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_URL = `http://${LOOPBACK_HOST}:${ports.preview}`;
const PORTS_BY_VARIABLE = {
  PORT: ports.api,
  PREVIEW_PORT: ports.preview,
  SMTP_PORT: ports.smtp,
  INBOX_PORT: ports.inbox,
  RCT_METRO_PORT: METRO_PORT,
};

async function checkPortsAreFree(): Promise<void> {
  for (const [variable, port] of Object.entries(PORTS_BY_VARIABLE)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() =>
      exitWithMessage(`Port ${port} is in use. Stop what is using it, or set ${variable}.`),
    );
    await once(server.close(), 'close');
  }
}

async function waitForUrl(url: string): Promise<void> {
  await pollUntil(() => fetch(url).catch(() => undefined), {
    description: url,
    timeoutMs: STARTUP_TIMEOUT_MS,
  });
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([waitForUrl(PREVIEW_URL), waitForUrl(`${PREVIEW_URL}/api/health`)]);
  const loginLines = Object.entries(testLogins).map(
    ([role, { email, displayName }]) => `  ${role.padEnd(9)}${email.padEnd(27)}${displayName}`,
  );
  console.log(`
Pitchwarden is ready.

  Preview  ${PREVIEW_URL}
  API      http://${LOOPBACK_HOST}:${ports.api} (set HOST=0.0.0.0 for a phone on your network)
  Metro    http://${LOOPBACK_HOST}:${METRO_PORT} (for npm run android or npm run ios)
  Inbox    in the preview's dev panel, or as JSON at ${PREVIEW_URL}/inbox/messages

Test logins: click one in the dev panel, or type its address and read the code here.

${loginLines.join('\n')}

Ctrl-C stops everything.
`);
}

async function startDevelopmentStack(): Promise<void> {
  checkServerPrerequisites();
  await checkPortsAreFree();
  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev --prefix server', env: PORTS_BY_VARIABLE },
      { name: 'preview', command: 'npm run --silent preview' },
      { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
    ],
    { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['failure'] },
  );
  printAddressesWhenReady().catch(console.error);
  // Each command has printed its own error, so only the exit code is passed on.
  process.exit(await result.then(() => 0).catch(() => 1));
}

startDevelopmentStack();

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell is first because it opens a page in less than half the time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one message unless the server's packages are installed and PostgreSQL is usable. */
export function checkServerPrerequisites(): void {
  if (!existsSync('server/node_modules')) {
    exitWithMessage("The server's packages are not installed. Run: npm ci --prefix server");
  }
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/checkDatabase.ts'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** Returns CHROMIUM_PATH or the first Chromium on PATH. Exits with one message if there is none. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      );
  return (
    candidatePaths.find(existsSync) ??
    exitWithMessage('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

import { getErrorMessage } from './utils/errors.js';

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${getErrorMessage(error)}\n`);
    process.exit(1);
  }
}

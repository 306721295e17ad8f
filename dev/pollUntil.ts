const POLL_INTERVAL_MS = 50;

/** Returns the first truthy result of `getResult`. Rejects after `timeoutMs`, naming `description`. */
export async function pollUntil<Result>(
  getResult: () => Promise<Result | undefined>,
  { description, timeoutMs }: { description: string; timeoutMs: number },
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

import { advanceTime, createSyncFixture } from '../../jest/sync/FakePhone';
import { downloadFile, STALL_TIMEOUT_MS } from './fileTransfer';

const neverRespond = () => new Promise(() => {});

/** `outcome` resolves to the path, or to the error. */
async function startDownload(handleDownload, options = {}) {
  const { phone } = await createSyncFixture();
  phone.services.fileTransfer.handleDownload = handleDownload;
  const outcome = phone.store
    .dispatch(downloadFile({ apiPath: '/reports/1', fileName: 'report.pdf', ...options }))
    .catch(error => error);
  return { phone, outcome, request: phone.services.fileTransfer.downloads[0] };
}

it('downloads with the session token into the user’s directory', async () => {
  const { outcome, request } = await startDownload(() => ({ status: 200 }));

  expect(await outcome).toBe('downloads/user-1/report.pdf');
  expect(request.headers).toEqual({ Authorization: 'Bearer token-user-1' });
});

it('rejects as unreachable when no progress is made', async () => {
  const { outcome } = await startDownload(neverRespond);

  await advanceTime(STALL_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

it('does not time out a slow transfer that makes progress', async () => {
  const { request } = await startDownload(neverRespond);

  for (const fraction of [0.1, 0.2, 0.3]) {
    await advanceTime(STALL_TIMEOUT_MS - 1);
    request.onProgress(fraction);
  }

  expect(request.signal.aborted).toBe(false);
});

it('aborts the request when its caller cancels', async () => {
  const abortController = new AbortController();
  const { request } = await startDownload(neverRespond, { signal: abortController.signal });

  abortController.abort();

  expect(request.signal.aborted).toBe(true);
});

it('signs out on a 401', async () => {
  const body = JSON.stringify({ code: 'unauthenticated', message: 'Signed out.' });
  const { phone } = await startDownload(() => ({ status: 401, body }));

  await advanceTime();

  expect(phone.session).toBeNull();
});

import { sendMultipart } from './sendMultipart';

let xhr;

function startUpload(overrides = {}) {
  const request = {
    url: 'https://api.pitchwarden.test/files',
    headers: { Authorization: 'Bearer token' },
    fields: { parkId: 'park-1' },
    path: 'staged/a.jpg',
    mimeType: 'image/jpeg',
    signal: new AbortController().signal,
    ...overrides,
  };
  return sendMultipart(request, form => form.append('file', 'photo'));
}

beforeEach(() => {
  xhr = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
    upload: {},
  };
  globalThis.XMLHttpRequest = jest.fn(() => xhr);
});

it('sends the text fields before the file', () => {
  startUpload();

  expect([...xhr.send.mock.calls[0][0].keys()]).toEqual(['parkId', 'file']);
});

it('resolves with the response for an error status', async () => {
  const upload = startUpload();

  Object.assign(xhr, { status: 422, responseText: 'too large' }).onload();

  expect(await upload).toEqual({ status: 422, body: 'too large' });
});

it('rejects on a network failure', async () => {
  const upload = startUpload();

  xhr.onerror();

  await expect(upload).rejects.toThrow('Network request failed');
});

it('reports progress as a fraction', () => {
  const onProgress = jest.fn();
  startUpload({ onProgress });

  xhr.upload.onprogress({ loaded: 25, total: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('rejects on abort although the platform emits no event', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
  expect(xhr.abort).toHaveBeenCalled();
});

it('sends nothing when signal is already aborted', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');

  expect(xhr.send).not.toHaveBeenCalled();
});

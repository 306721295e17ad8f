import { waitFor } from '@testing-library/react-native';
import { downloadFile, entries, stopDownload } from '../../../jest/mocks/reactNativeFs';
import { sendMultipart } from '../sendMultipart';
import { fileTransfer } from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('../sendMultipart');

const STORED_PATH = '/App Data/Documents/store/files/a.jpg';

function buildRequest(overrides = {}) {
  return {
    url: 'https://api.pitchwarden.test/files',
    headers: { Authorization: 'Bearer token' },
    path: 'files/a.jpg',
    signal: new AbortController().signal,
    fields: {},
    mimeType: 'image/jpeg',
    ...overrides,
  };
}

/** Starts a download that has written `content`, and that settles as `getResult` does. */
function mockDownload(content, getResult) {
  downloadFile.mockImplementation(options => {
    entries.set(options.toFile, content);
    return { jobId: 7, promise: getResult(options) };
  });
}

beforeEach(() => jest.clearAllMocks());

describe('uploadFile', () => {
  it('sends a file part with uri, name and type', async () => {
    entries.set(STORED_PATH, 'photo');
    const form = { append: jest.fn() };
    sendMultipart.mockImplementation((_request, appendFile) => appendFile(form));

    await fileTransfer.uploadFile(buildRequest());

    expect(form.append).toHaveBeenCalledWith('file', {
      uri: 'file:///App%20Data/Documents/store/files/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects without a request when the file is missing', async () => {
    await expect(fileTransfer.uploadFile(buildRequest())).rejects.toThrow('does not exist');

    expect(sendMultipart).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  it('stores the content of a 200 response', async () => {
    mockDownload('photo', async () => ({ statusCode: 200 }));

    const response = await fileTransfer.downloadFile(buildRequest());

    expect(response).toEqual({ status: 200, body: '' });
    expect(entries.get(STORED_PATH)).toBe('photo');
  });

  it('returns a 401 response and stores nothing', async () => {
    mockDownload('', async () => ({ statusCode: 401, body: '{"code":"unauthorised"}' }));

    const response = await fileTransfer.downloadFile(buildRequest());

    expect(response).toEqual({ status: 401, body: '{"code":"unauthorised"}' });
    expect(entries.has(STORED_PATH)).toBe(false);
  });

  it('deletes partial content after a network failure', async () => {
    mockDownload('partial', () => Promise.reject(new Error('Connection reset')));

    await expect(fileTransfer.downloadFile(buildRequest())).rejects.toThrow('Connection reset');

    expect([...entries.values()]).not.toContain('partial');
  });

  it('rejects when iOS suspends the download as resumable', async () => {
    mockDownload('partial', ({ resumable }) => new Promise(() => resumable()));

    await expect(fileTransfer.downloadFile(buildRequest())).rejects.toThrow('interrupted');
  });

  it('stops the native job and rejects on abort', async () => {
    const controller = new AbortController();
    mockDownload('partial', () => new Promise(() => {}));
    const download = fileTransfer.downloadFile(buildRequest({ signal: controller.signal }));
    await waitFor(() => expect(downloadFile).toHaveBeenCalled());

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(stopDownload).toHaveBeenCalledWith(7);
  });
});

// An in-memory @dr.pogodin/react-native-fs that fails wherever either platform does.
export const DocumentDirectoryPath = '/App Data/Documents';
export const CachesDirectoryPath = '/App Data/Caches';

/** Latin-1 file contents by absolute path. A directory's value is null. */
export const entries = new Map<string, string | null>();

function assertExists(path: string) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function readContent(path: string): string {
  assertExists(path);
  return entries.get(path) ?? '';
}

function getParent(path: string): string {
  return path.replace(/\/[^/]*$/, '');
}

export const mkdir = jest.fn(async (path: string) => {
  for (let directory = path; directory; directory = getParent(directory)) {
    entries.set(directory, null);
  }
});

export const unlink = jest.fn(async (path: string) => {
  assertExists(path);
  [...entries.keys()]
    .filter(entryPath => `${entryPath}/`.startsWith(`${path}/`))
    .forEach(entryPath => entries.delete(entryPath));
});

export async function copyFile(sourcePath: string, destinationPath: string) {
  assertExists(getParent(destinationPath));
  if (entries.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  entries.set(destinationPath, readContent(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  await copyFile(sourcePath, destinationPath);
  entries.delete(sourcePath);
}

export async function exists(path: string) {
  return entries.has(path);
}

export async function stat(path: string) {
  return { size: readContent(path).length };
}

export async function read(path: string, length: number) {
  return readContent(path).slice(0, length);
}

export async function readdir(path: string) {
  assertExists(path);
  return [...entries.keys()]
    .filter(entryPath => getParent(entryPath) === path)
    .map(entryPath => entryPath.slice(path.length + 1));
}

export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

beforeEach(() => entries.clear());

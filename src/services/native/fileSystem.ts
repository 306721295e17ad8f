import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

/** Returns the current absolute location of a FileStore `path`. */
export function resolveStorePath(path: string): string {
  return `${DocumentDirectoryPath}/store/${path}`;
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme from a URI but does not percent-decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Removes a file or directory tree. Unlike `unlink`, resolves if `absolutePath` does not exist. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

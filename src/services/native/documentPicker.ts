import { moveFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../FilePickers';
import { convertPathToUri, convertUriToPath, getParentPath, removeIfExists } from './fileSystem';
import { createTemporaryPath } from './temporaryFiles';

const IOS_TYPE_IDENTIFIERS = ['com.adobe.pdf', 'public.jpeg', 'public.png'];
const ANDROID_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Copies the provider's short-lived `sourceUri` to a temporary file, and returns that file's URI. */
async function copyToTemporaryFile(sourceUri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: sourceUri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = convertUriToPath(copy.localUri);
  const temporaryPath = await createTemporaryPath();
  await moveFile(copyPath, temporaryPath);
  // keepLocalCopy creates a directory for each call.
  await removeIfExists(getParentPath(copyPath));
  return convertPathToUri(temporaryPath);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name }] = await pick({
        type: Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS : ANDROID_MIME_TYPES,
      });
      return { status: 'picked', files: [{ uri: await copyToTemporaryFile(uri), name }] };
    } catch (error) {
      const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'failed' };
    }
  },
};

import { getEndpointDefinition } from '../../api/endpointDefinitions';
import { downloadFile } from '../../api/fileTransfer';
import type { AppThunk } from '../../store/store';
import { createClientId } from '../../sync/clientId';

/** Returns the path and query that the generated `endpoint` requests for `args`. */
export function getApiPath(endpoint: { name: string }, args: object): string {
  const { url, params = {} } = getEndpointDefinition(endpoint.name).query(args);
  const pairs = Object.entries(params).filter(([, value]) => value !== undefined);
  return pairs.length > 0 ? `${url}?${new URLSearchParams(pairs)}` : url;
}

/** Downloads `apiPath` under a new name, and resolves to its path. The caller removes the file. */
export function downloadGeneratedFile(
  apiPath: string,
  extension: 'pdf' | 'csv',
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return downloadFile({ apiPath, fileName: `export-${createClientId()}.${extension}`, signal });
}

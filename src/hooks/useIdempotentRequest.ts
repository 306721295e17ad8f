import { useRef } from 'react';
import { createClientId } from '../sync/clientId';

/**
 * Passes `sendRequest` a `clientId` with each body. A retry of the same body reuses it, so a
 * lost response cannot create a duplicate.
 */
export function useIdempotentRequest<Body extends object, Result>(
  sendRequest: (body: Body, clientId: string) => Promise<Result>,
) {
  const lastAttempt = useRef<{ bodyJson: string; clientId: string }>(undefined);

  return async (body: Body): Promise<Result> => {
    const bodyJson = JSON.stringify(body);
    if (lastAttempt.current?.bodyJson !== bodyJson) {
      lastAttempt.current = { bodyJson, clientId: createClientId() };
    }
    const result = await sendRequest(body, lastAttempt.current.clientId);
    lastAttempt.current = undefined;
    return result;
  };
}

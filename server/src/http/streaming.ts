import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** Sends `content` at the speed at which the client reads it. Resolves if the client disconnects. */
export async function streamToResponse(content: Readable, response: Response): Promise<void> {
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const isCancelledByClient = error.code?.startsWith('ERR_STREAM_');
    if (!isCancelledByClient) {
      throw error;
    }
  });
}

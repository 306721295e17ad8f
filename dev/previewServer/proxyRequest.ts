import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../../server/dev/ports';

/** Forwards `request` to a loopback port. An upstream failure closes the browser's connection. */
export function proxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
  target: { port: number; path: string },
): void {
  const { method, headers } = request;
  const upstreamRequest = sendRequest({ ...target, host: LOOPBACK_HOST, method, headers });
  upstreamRequest.on('response', upstreamResponse => {
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
    pipeline(upstreamResponse, response, () => {});
  });
  upstreamRequest.on('error', () => response.destroy());
  request.on('error', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

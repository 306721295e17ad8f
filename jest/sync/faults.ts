import { createErrorResponse } from '../mockApi';

// A fault handles one request to FakeServer. `commit()` stores it and returns the real response.

export const LATE_RESPONSE_DELAY_MS = 10_000;

export function dropRequest() {
  throw new TypeError('Network request failed');
}

export function loseResponse({ commit }) {
  commit();
  dropRequest();
}

export function stallRequest({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.'))),
  );
}

export function stallResponse({ commit, signal }) {
  commit();
  return stallRequest({ signal });
}

export function delayResponse({ commit }) {
  return new Promise(resolve => setTimeout(() => resolve(commit()), LATE_RESPONSE_DELAY_MS));
}

export function truncateResponse({ commit }) {
  commit();
  return new Response('{"id":"rec');
}

export const sendLoginPage = () => new Response('<html>Log in to Birch Park Wi-Fi</html>');

export const sendUnrelatedJson = () => Response.json({ success: true });

export const sendServerError = () => createErrorResponse(500, 'internal_error', 'Server error.');

export const sendRateLimit = () => createErrorResponse(429, 'rate_limited', 'Too many requests.');

export const expireSession = () => createErrorResponse(401, 'unauthenticated', 'Signed out.');

export function createRefusal(status = 422, code = 'validation_failed', message = 'Not accepted.') {
  return () => createErrorResponse(status, code, message);
}

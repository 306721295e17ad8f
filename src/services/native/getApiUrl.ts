import { NativeModules } from 'react-native';

/** PITCHWARDEN_API_URL, inlined by scripts/inlineApiUrl.js. Null only in a debug build. */
declare const __API_URL__: string | null;

const DEBUG_API_PORT = 3000;

/** Returns the address set at build time or, in a debug build with none, Metro's host. */
export function getApiUrl(): string {
  if (__API_URL__ !== null) {
    return __API_URL__;
  }
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEBUG_API_PORT}`;
}

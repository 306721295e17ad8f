import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { LOOPBACK_HOST, ports } from '../../server/dev/ports';
import { createBundler } from './bundler';
import { proxyRequest } from './proxyRequest';

const PROXIES = [
  { prefix: '/api', port: ports.api },
  { prefix: '/inbox', port: ports.inbox },
];
const PAGE_PATHS = ['/', '/app'];
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.map': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

const getBundle = createBundler(process.argv.includes('--production'));

async function serveBundleFile(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const [pathname = '/'] = (request.url ?? '/').split('?');
  const file = (await getBundle()).get(PAGE_PATHS.includes(pathname) ? '/index.html' : pathname);
  if (!file) {
    response.writeHead(404).end();
    return;
  }
  const entityTag = `"${file.hash}"`;
  if (request.headers['if-none-match'] === entityTag) {
    response.writeHead(304).end();
    return;
  }
  const extension = path.extname(file.path);
  response.writeHead(200, {
    // Font file names contain a content hash, and text is invisible while a font is revalidated.
    'Cache-Control': extension === '.ttf' ? 'max-age=31536000, immutable' : 'no-cache',
    'Content-Type': CONTENT_TYPES[extension] ?? 'application/octet-stream',
    ETag: entityTag,
  });
  response.end(file.contents);
}

createServer((request, response) => {
  const url = request.url ?? '/';
  const proxy = PROXIES.find(({ prefix }) => url.startsWith(`${prefix}/`));
  if (proxy) {
    proxyRequest(request, response, { port: proxy.port, path: url.slice(proxy.prefix.length) });
    return;
  }
  serveBundleFile(request, response).catch(error => {
    response.writeHead(500, { 'Content-Type': 'text/plain; charset=utf-8' }).end(String(error));
  });
}).listen(ports.preview, LOOPBACK_HOST);

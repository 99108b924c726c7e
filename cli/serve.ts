import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import { types } from 'node:util';
import sirv from 'sirv';
import { HOST } from './options';

export const addressOf = (port: number) => `http://${HOST}:${port}/`;

const busyMessage = (port: number) =>
  `Port ${port} is in use. If Carb Tuner is already running, open ${addressOf(port)}

Your setups belong to that address: the browser keeps data per host and port, so
Carb Tuner never moves to another port by itself. Stop the program that holds the
port and try again, or use --port to start with no setups at another address.`;

/** The build names what is in assets/ after its content. All else keeps its name from release to release. */
const cacheControl = (path: string) =>
  path.startsWith('/assets/') ? 'public, max-age=31536000, immutable' : 'no-cache';

export async function serve(folder: string, port: number): Promise<Server> {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error(`There is no built app in ${folder}. Run "npm run build", or install Carb Tuner again.`);
  }
  const files = sirv(folder, {
    // Looks at the disk on each request, so that a new build is served without a restart.
    dev: true,
    setHeaders(response, path) {
      response.setHeader('Cache-Control', cacheControl(path));
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });
  const server = createServer((request, response) => {
    // Someone who types "localhost" from memory would otherwise find the app empty.
    if (request.headers.host === `localhost:${port}`) {
      response.writeHead(307, { Location: `http://${HOST}:${port}${request.url}` }).end();
      return;
    }
    // No file of the app is fetched in parts, and sirv throws on a range that ends before it starts.
    delete request.headers.range;
    files(request, response);
  });
  try {
    await once(server.listen(port, HOST), 'listening');
  } catch (error) {
    const busy = types.isNativeError(error) && 'code' in error && error.code === 'EADDRINUSE';
    throw busy ? new Error(busyMessage(port)) : error;
  }
  return server;
}

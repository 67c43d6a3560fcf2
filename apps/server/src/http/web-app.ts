import { extname, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { refuse } from '@laeretid/domain';
import type { FastifyInstance } from 'fastify';

// The build puts a hash of the content in the name of every file in these folders.
const HASHED_FOLDERS = ['_expo', 'assets'].map((folder) => sep + folder + sep);

/** Serves the built web app, and its one page at every address that is not a file or part of the API. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const hashed = HASHED_FOLDERS.some((folder) => path.slice(root.length - 1).includes(folder));
        response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)/.test(path) && !extname(path);
    return root && isPage ? reply.sendFile('index.html') : refuse('not_found');
  });
}

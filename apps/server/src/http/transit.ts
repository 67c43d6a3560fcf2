import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core';
import { OperatorError } from '../core/operator-error';

const readPem = (setting: string, file: string): Promise<Buffer> =>
  readFile(file).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`${setting}: ${file} cannot be read (${code}).`);
  });

export async function readCertificate({ certFile, keyFile }: NonNullable<Settings['tls']>) {
  const pair = { cert: await readPem('TLS_CERT', certFile), key: await readPem('TLS_KEY', keyFile) };
  try {
    createSecureContext(pair);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`TLS_CERT and TLS_KEY must be a PEM certificate and its unencrypted key (${code}).`);
  }
  return pair;
}

/** For every reply. Whatever the API sends, an attachment above all, can neither run nor be framed. */
export function protectReplies(app: FastifyInstance, { publicUrl }: Settings): void {
  const headers = {
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000; includeSubDomains' }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** For the web app alone, so that the API's requests do not pay for headers that only a page needs. */
export async function protectPages(pages: FastifyInstance): Promise<void> {
  pages.addHook('onRequest', async (_request, reply) => void reply.removeHeader('content-security-policy'));
  await pages.register(helmet, {
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web and the font loader write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Attachments are fetched with the token and shown from memory.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** The address in links, with no slash at the end. */
  publicUrl: string;
  tls?: { certFile: string; keyFile: string };
  /** The addresses whose X-Forwarded-For is believed. */
  proxies?: string[];
  rateLimit: number;
  mail?: { url: string; from: string };
}

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` });

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  PUBLIC_URL: address(/^https?$/, 'https://laeretid.example.no').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
      "must be the proxy's IP address or range, such as 127.0.0.1 or 10.0.0.0/24",
    )
    .optional(),
  RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(1200),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
});

type Environment = z.output<typeof environment>;

const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) || (isIPv4(host) && host.startsWith('127.'));

export const localUrl = (host: string, port: number, protocol = 'http'): string =>
  `${protocol}://${host.includes(':') ? `[${host}]` : host}:${port}`;

function findConflict(env: Environment): string | undefined {
  if (env.TLS_CERT && !env.TLS_KEY) return 'TLS_KEY is required with TLS_CERT.';
  if (env.TLS_KEY && !env.TLS_CERT) return 'TLS_CERT is required with TLS_KEY.';
  if (env.SMTP_URL && !env.MAIL_FROM) return 'MAIL_FROM is required with SMTP_URL.';
  if (!isLoopback(env.HOST) && !env.TLS_CERT && !env.TRUST_PROXY)
    return `HOST ${env.HOST} is not loopback, so traffic must be encrypted: set TLS_CERT and TLS_KEY, or TRUST_PROXY.`;
  if (!env.PUBLIC_URL) {
    const needing = (['TLS_CERT', 'TRUST_PROXY', 'SMTP_URL'] as const).find((name) => env[name]);
    return needing && `PUBLIC_URL is required with ${needing}.`;
  }
  const { protocol, hostname, origin, href } = new URL(env.PUBLIC_URL);
  if (protocol !== 'https:' && (env.TLS_CERT || !isLoopback(hostname))) return 'PUBLIC_URL must begin with https://.';
  if (href.replace(/\/+$/, '') !== origin) return `PUBLIC_URL must hold a host and no path, such as ${origin}.`;
  return undefined;
}

/** Mail holds one-time links, so it leaves this machine encrypted or not at all. */
function requiringTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (isLoopback(url.hostname)) return smtpUrl;
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success)
    throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join(' '));
  const env = parsed.data;
  const conflict = findConflict(env);
  if (conflict) throw new OperatorError(conflict);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : localUrl(env.HOST, env.PORT),
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    proxies: env.TRUST_PROXY,
    rateLimit: env.RATE_LIMIT,
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: requiringTls(env.SMTP_URL), from: env.MAIL_FROM } : undefined,
  };
}

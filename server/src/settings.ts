import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { Env } from './sources/settings';

function wholeNumber(max: number): z.ZodType<number> {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
  error: 'must list the addresses or CIDR ranges of your proxies, or be "loopback" or "uniquelocal"',
});

const envSchema = z.object({
  PORT: wholeNumber(65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  KFAN_RATE_LIMIT: wholeNumber(1_000_000_000).default(1200),
  KFAN_TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .default([]),
  KFAN_LOG: z.enum(['info', 'warn', 'silent'], { error: 'must be info, warn or silent' }).default('info'),
  KFAN_WEB_DIR: z
    .string()
    .refine(holdsWebBuild, { error: 'must be a folder that holds the web build, with its index.html' })
    .optional(),
});

export interface Settings {
  port: number;
  host: string;
  /** Requests a minute per client; 0 is off. */
  rateLimit: number;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy: string[];
  logLevel: z.infer<typeof envSchema>['KFAN_LOG'];
  webDir: string | undefined;
}

function holdsWebBuild(dir: string): boolean {
  return existsSync(join(dir, 'index.html'));
}

/** A variable that is set but blank counts as unset. */
function valueOf(env: Env, name: string): string | undefined {
  return env[name]?.trim() || undefined;
}

export function dataDirOf(env: Env): string {
  return resolve(valueOf(env, 'KFAN_DATA_DIR') ?? '.kfan');
}

/** The settings of `kfan serve`. Throws, naming the variable, if one is wrong. */
export function readSettings(env: Env): Settings {
  const values = Object.fromEntries(Object.keys(envSchema.shape).map((name) => [name, valueOf(env, name)]));
  const { data, error } = envSchema.safeParse(values);
  if (error) {
    const faults = error.issues.map(({ path: [name], message }) => `${String(name)} ${message}.`);
    throw new Error([...new Set(faults)].join('\n'));
  }
  const webDir = data.KFAN_WEB_DIR ?? (holdsWebBuild('dist') ? 'dist' : undefined);
  return {
    port: data.PORT,
    host: data.HOST,
    rateLimit: data.KFAN_RATE_LIMIT,
    trustProxy: data.KFAN_TRUST_PROXY,
    logLevel: data.KFAN_LOG,
    webDir: webDir && resolve(webDir),
  };
}

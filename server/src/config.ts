import {resolve} from 'node:path';
import express from 'express';
import {IANAZone} from 'luxon';
import {z} from 'zod';

function isValidTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

// `true` means one proxy: trusting every hop would let a client choose its own address.
const trustProxySchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(text => text.replace(/^true$/, '1').replace(/^false$/, '0'))
  .transform(text => (/^\d+$/.test(text) ? Number(text) : text))
  .refine(
    isValidTrustProxy,
    'must be a proxy count or a comma-separated list of subnets',
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(3).max(500).default(10),
    PUBLIC_URL: z
      .url({protocol: /^https?$/})
      .regex(/^[^?#]*$/, 'must not have a query or a fragment'),
    JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
    ADMIN_API_KEY: z
      .string()
      .regex(
        /^[!-~]{16,}$/,
        'must have at least 16 printable ASCII characters and no space',
      ),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
    MEDIA_DIRECTORY: z.string(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    HOST: z.string().default('0.0.0.0'),
    TRUST_PROXY: trustProxySchema.default(0),
    RETAILER_TIME_ZONE: z
      .string()
      .refine(zone => IANAZone.isValidZone(zone), 'must be an IANA time zone')
      .default('Europe/Athens'),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    /** Has no trailing slash. */
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    jwtSecret: variables.JWT_SECRET,
    adminApiKey: variables.ADMIN_API_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    retailerTimeZone: variables.RETAILER_TIME_ZONE,
    logLevel: variables.LOG_LEVEL,
  }));

export type ServerConfig = z.output<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Throws a ConfigError that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
    {error: issue => (issue.input === undefined ? 'is required' : undefined)},
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

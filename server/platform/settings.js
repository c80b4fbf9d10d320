import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { StartError } from './start-error.js';

const KEY_NAMES = ['SECRET_KEY', 'PATIENT_SERVICE_KEY', 'OPERATOR_KEY'];
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

const key = z.string({ error: 'is required' }).min(16, 'needs at least 16 characters');

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATABASE_URL: z.string().optional(),
  SECRET_KEY: key,
  PATIENT_SERVICE_KEY: key,
  OPERATOR_KEY: key,
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('telepsych@localhost'),
  CLINIC_NAME: z.string().default('Telepsych'),
  CLINIC_NAME_AR: z.string().default('تيليسايك'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export const dataDirOf = env => resolve(env.DATA_DIR || '.data');

const keysFileIn = dataDir => join(dataDir, 'keys.json');

export const storedDemoKeys = dataDir =>
  existsSync(keysFileIn(dataDir)) ? JSON.parse(readFileSync(keysFileIn(dataDir), 'utf8')) : {};

/** Generates each key that the demo was not given, and keeps it where only the owner can read it. */
function demoKeys(env, dataDir) {
  const keys = dataDir ? storedDemoKeys(dataDir) : {};
  const missing = KEY_NAMES.filter(name => !env[name] && !keys[name]);
  for (const name of missing) keys[name] = randomBytes(32).toString('base64url');
  if (dataDir && missing.length > 0) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(keysFileIn(dataDir), JSON.stringify(keys, null, 2), { mode: 0o600, flush: true });
  }
  return keys;
}

function parse(schema, env) {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartError(`Check these settings:\n${problems.join('\n')}`);
}

function checkExposure(mode, env) {
  const exposed = !LOOPBACK_HOSTS.includes(env.HOST);
  if (mode === 'demo' && exposed) throw new StartError('The demo listens on loopback only. Unset HOST.');
  if (mode === 'serve' && !env.DATABASE_URL) throw new StartError('"telepsych serve" needs DATABASE_URL.');
  if (exposed && !env.TLS_CERT_FILE && !env.TRUST_PROXY) {
    throw new StartError('To listen beyond loopback, set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY.');
  }
  if ((exposed || env.TRUST_PROXY) && !env.PUBLIC_URL) {
    throw new StartError('Set PUBLIC_URL: each signed prescription carries it in its QR code, for good.');
  }
}

/** A feature's own variables, declared by its `settings(mode)` schema, appear under the feature's name. */
export function readSettings({ mode, memory = false, env: rawEnv, features }) {
  const given = Object.fromEntries(Object.entries(rawEnv).filter(([, value]) => value));
  const dataDir = memory ? null : dataDirOf(given);
  const env = parse(environment, mode === 'demo' ? { ...demoKeys(given, dataDir), ...given } : given);
  checkExposure(mode, env);

  const ofFeatures = features
    .filter(feature => feature.settings)
    .map(feature => [feature.name, parse(feature.settings(mode), given)]);
  return {
    ...Object.fromEntries(ofFeatures),
    mode,
    dataDir,
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    databaseUrl: memory ? undefined : env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    patientServiceKey: env.PATIENT_SERVICE_KEY,
    operatorKey: env.OPERATOR_KEY,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    clinicName: { en: env.CLINIC_NAME, ar: env.CLINIC_NAME_AR },
    tls: env.TLS_CERT_FILE && { cert: readFileSync(env.TLS_CERT_FILE), key: readFileSync(env.TLS_KEY_FILE) },
    trustProxy: env.TRUST_PROXY ?? false,
    logLevel: env.LOG_LEVEL,
  };
}

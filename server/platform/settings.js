import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { StartError } from './start-error.js';

const KEY_NAMES = ['SECRET_KEY', 'PATIENT_SERVICE_KEY', 'OPERATOR_KEY'];
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

const key = z.string({ error: 'is required' }).min(16, 'needs at least 16 characters');
const bearerKey = key.regex(/^[!-~]*$/, 'travels in a header, so it takes only ASCII without spaces');

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });

const fileContent = z.string().transform((path, { issues }) => {
  try {
    return readFileSync(path);
  } catch (error) {
    issues.push({ code: 'custom', input: path, message: `cannot read ${path} (${error.code})` });
    return z.NEVER;
  }
});

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const proxies = z
  .string()
  .refine(
    list => list.split(',').every(item => proxy.safeParse(item.trim()).success && !/\/0\s*$/.test(item)),
    'must list the addresses of the proxy, such as 127.0.0.1,10.0.0.0/8',
  );

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://clinic.example').optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SECRET_KEY: key,
  PATIENT_SERVICE_KEY: bearerKey,
  OPERATOR_KEY: bearerKey,
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example').optional(),
  MAIL_FROM: z.string().default('telepsych@localhost'),
  CLINIC_NAME: z.string().default('Telepsych'),
  CLINIC_NAME_AR: z.string().default('تيليسايك'),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TRUST_PROXY: proxies.optional(),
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

function refuseProblems(problems) {
  if (problems.length > 0) throw new StartError(['Check these settings:', ...problems].join('\n  '));
}

/** Gives each schema's values, or names every problem at once. */
function parseAll(schemas, env) {
  const results = schemas.map(schema => schema.safeParse(env));
  const issues = results.flatMap(result => result.error?.issues ?? []);
  refuseProblems(issues.map(issue => `${issue.path.join('.')}: ${issue.message}`));
  return results.map(result => result.data);
}

function isKeyPair(tls) {
  try {
    return Boolean(tls.cert && tls.key && createSecureContext(tls));
  } catch {
    return false;
  }
}

const tlsOf = env =>
  (env.TLS_CERT_FILE || env.TLS_KEY_FILE) && { cert: env.TLS_CERT_FILE, key: env.TLS_KEY_FILE };

/** What is wrong with settings that are each well formed. */
function conflictsIn(mode, env) {
  const exposed = !LOOPBACK_HOSTS.includes(env.HOST);
  if (mode === 'demo' && exposed) return ['HOST: the demo listens on loopback only'];
  const tls = tlsOf(env);
  const encrypted = tls || env.TRUST_PROXY;
  return [
    mode === 'serve' && !env.DATABASE_URL && 'DATABASE_URL: is required by "telepsych serve"',
    new Set(KEY_NAMES.map(name => env[name])).size < KEY_NAMES.length &&
      `${KEY_NAMES.join(', ')}: must differ from one another`,
    tls &&
      !isKeyPair(tls) &&
      'TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate and its unencrypted key',
    exposed &&
      !encrypted &&
      'HOST: to listen beyond loopback, set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY',
    (exposed || env.TRUST_PROXY) &&
      !env.PUBLIC_URL &&
      'PUBLIC_URL: is required, since each signed prescription carries it in its QR code for good',
    encrypted && /^http:/i.test(env.PUBLIC_URL) && 'PUBLIC_URL: must begin with https://',
  ].filter(Boolean);
}

/** A feature's own variables, declared by its `settings(mode)` schema, appear under the feature's name. */
export function readSettings({ mode, memory = false, env: rawEnv, features }) {
  const given = Object.fromEntries(Object.entries(rawEnv).filter(([, value]) => value));
  const dataDir = memory ? null : dataDirOf(given);
  const configurable = features.filter(feature => feature.settings);
  const [env, ...ofFeatures] = parseAll(
    [environment, ...configurable.map(feature => feature.settings(mode))],
    mode === 'demo' ? { ...demoKeys(given, dataDir), ...given } : given,
  );
  refuseProblems(conflictsIn(mode, env));

  return {
    ...Object.fromEntries(configurable.map(({ name }, index) => [name, ofFeatures[index]])),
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
    tls: tlsOf(env),
    trustProxy: env.TRUST_PROXY ?? false,
    logLevel: env.LOG_LEVEL,
  };
}

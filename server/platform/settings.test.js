import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const REQUIRED = {
  SECRET_KEY: 'sixteen characters or more',
  PATIENT_SERVICE_KEY: 'key-of-the-patient-app',
  OPERATOR_KEY: 'key-of-the-operator',
  DATABASE_URL: 'postgres://db',
};
const serving = env => () => readSettings({ mode: 'serve', env: { ...REQUIRED, ...env }, features: [] });

test('serving needs its keys, and beyond loopback needs TLS and a public address', () => {
  const proxied = { HOST: '0.0.0.0', TRUST_PROXY: '127.0.0.1' };
  assert.throws(serving({ OPERATOR_KEY: '' }), /OPERATOR_KEY/);
  assert.throws(serving({ HOST: '0.0.0.0' }), /TLS_CERT_FILE/);
  assert.throws(serving(proxied), /PUBLIC_URL/);
  assert.equal(
    serving({ ...proxied, PUBLIC_URL: 'https://clinic.example/' })().publicUrl,
    'https://clinic.example',
  );
});

test('each mistake is named, with what to do about it', () => {
  const mistakes = [
    [{ PORT: 'eighty' }, /PORT: must be a whole number from 0 to 65535/],
    [{ DATABASE_URL: '' }, /DATABASE_URL: is required/],
    [{ DATABASE_URL: 'localhost:5432' }, /DATABASE_URL: must look like postgres:/],
    [{ OPERATOR_KEY: 'a key that has spaces' }, /OPERATOR_KEY: travels in a header/],
    [{ OPERATOR_KEY: REQUIRED.PATIENT_SERVICE_KEY }, /must differ/],
    [{ TLS_CERT_FILE: '/no/such.pem' }, /TLS_CERT_FILE: cannot read \/no\/such.pem \(ENOENT\)/],
    [{ TLS_KEY_FILE: import.meta.filename }, /must be a PEM certificate/],
    [
      { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename },
      /must be a PEM certificate/,
    ],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY: must list the addresses/],
    [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY: must list the addresses/],
    [{ TRUST_PROXY: 'loopback', PUBLIC_URL: 'http://clinic.example' }, /must begin with https/],
    [{ PORT: '-1', SMTP_URL: 'mail.example' }, /PORT: .*\n {2}SMTP_URL: /],
  ];
  for (const [env, message] of mistakes) assert.throws(serving(env), message);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const KEY = 'sixteen characters or more';
const REQUIRED = {
  SECRET_KEY: KEY,
  PATIENT_SERVICE_KEY: KEY,
  OPERATOR_KEY: KEY,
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

// Reads a kept demo database as its users would.
import { hash } from 'node:crypto';
import { PSYCHIATRIST } from '../../demo/samples/people.js';
import { samplePassword } from '../../demo/samples/accounts.js';
import { startClinic } from '../clinic.js';

export const RELEASES = new URL('./', import.meta.url);

/** Invented, and good for nothing but the kept databases. */
const KEYS = {
  SECRET_KEY: 'kept-release-secret-key',
  PATIENT_SERVICE_KEY: 'kept-release-patient-service-key',
  OPERATOR_KEY: 'kept-release-operator-key',
};

export async function openKeptClinic(folder, options) {
  const env = { ...KEYS, DATA_DIR: folder, DATABASE_URL: '', PUBLIC_URL: 'https://clinic.example' };
  const clinic = await startClinic({ env, ...options });
  const signIn = { email: PSYCHIATRIST.email, password: samplePassword(clinic.context) };
  return {
    ...clinic,
    psychiatrist: clinic.signedIn(await clinic.stranger.post('/auth/login', signIn), signIn.password),
  };
}

/** A path's JSON, or for a file its hash. */
export async function read({ psychiatrist, patientApp, operator }, path) {
  const caller = { 'patient-service': patientApp, operator }[path.split('/')[1]] ?? psychiatrist;
  const reply = await caller.get(path, { accept: 'application/json' });
  return Buffer.isBuffer(reply) ? hash('sha256', reply) : reply;
}

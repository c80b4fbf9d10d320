// Certificates are issued on first use, and their private keys are stored sealed.
import { subtle, X509Certificate } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { DAY } from '#rules/time.js';
import { afterCommit } from '../database/transact.js';

const PLATFORM = { holder: 'platform', name: 'Telepsych signing authority' };
const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256' };

// A credential never changes, and opening one is a sixth of a PDF's time. Expiry lets an erased key go.
const credentials = new LRUCache({ max: 5000, ttl: DAY, ttlAutopurge: true });

const selectHeldBy = ({ db }, ...holders) =>
  db
    .selectFrom('certificates')
    .selectAll()
    .where(({ or, and }) => or(holders.map(holder => and(holder))));

// Copied, because a small Buffer is a view of a shared pool, all of which would travel to the worker.
const opened = async ({ vault }, row) => ({
  certificate: new Uint8Array(row.certificate),
  privateKey: await subtle.importKey('pkcs8', vault.unseal(row.sealed_key), KEY_ALGORITHM, false, ['sign']),
});

async function issueTo(context, holder, issuerRow) {
  const { issueCertificate } = await import('./issue.js');
  const issuer = issuerRow && (await opened(context, issuerRow));
  const keys = await subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await issueCertificate(holder.name, keys, context.clock.now(), issuer);
  const privateKey = Buffer.from(await subtle.exportKey('pkcs8', keys.privateKey));
  // When two first signings race, both go on with the row that won.
  await context.db
    .insertInto('certificates')
    .values({ ...holder, certificate, sealed_key: context.vault.seal(privateKey) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return selectHeldBy(context, holder).executeTakeFirstOrThrow();
}

async function openCredential(context, signer) {
  const rows = await selectHeldBy(context, PLATFORM, signer).execute();
  const rowOf = ({ holder }) => rows.find(row => row.holder === holder);
  const platform = rowOf(PLATFORM) ?? (await issueTo(context, PLATFORM));
  const own = rowOf(signer) ?? (await issueTo(context, signer, platform));
  return { ...(await opened(context, own)), chain: [new Uint8Array(platform.certificate)] };
}

/** Gives `{privateKey, certificate, chain}` for `{holder, name}`, where `holder` is an id. */
export async function signingCredential(context, signer) {
  const key = `${signer.holder} ${signer.name}`;
  const credential = credentials.get(key) ?? (await openCredential(context, signer));
  // A rollback would take a new certificate with it.
  afterCommit(context, () => credentials.set(key, credential));
  return credential;
}

export async function platformCertificatePem(context) {
  const row =
    (await selectHeldBy(context, PLATFORM).executeTakeFirst()) ?? (await issueTo(context, PLATFORM));
  return new X509Certificate(row.certificate).toString();
}

// Certificates are issued on first use. Import this lazily: its libraries are slow to load.
import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import moment from 'moment-timezone';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const PLATFORM = { holder: 'platform', name: 'Telepsych signing authority' };
const YEARS_VALID = 30;
const { subtle } = webcrypto;

async function issue({ clock, vault }, name, issuer) {
  const keys = await subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const subject = new x509.Name([{ CN: [{ utf8String: name }] }]);
  const { digitalSignature, nonRepudiation, keyCertSign } = x509.KeyUsageFlags;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer ? new x509.X509Certificate(issuer.certificate).subjectName : subject,
    notBefore: moment(clock.now()).subtract(1, 'day').toDate(),
    notAfter: moment(clock.now()).add(YEARS_VALID, 'years').toDate(),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(!issuer, undefined, true),
      new x509.KeyUsagesExtension(issuer ? digitalSignature + nonRepudiation : keyCertSign, true),
    ],
  });
  return {
    certificate: Buffer.from(certificate.rawData),
    sealed_key: vault.seal(Buffer.from(await subtle.exportKey('pkcs8', keys.privateKey))),
  };
}

async function credentialOf(context, { holder, name }, issuer) {
  const { db, vault } = context;
  const stored = db
    .selectFrom('certificates')
    .selectAll()
    .where('holder', '=', holder)
    .where('name', '=', name);
  let row = await stored.executeTakeFirst();
  if (!row) {
    // When two first signings race, both go on with the row that won.
    await db
      .insertInto('certificates')
      .values({ holder, name, ...(await issue(context, name, issuer)) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    row = await stored.executeTakeFirstOrThrow();
  }
  const key = await subtle.importKey('pkcs8', vault.unseal(row.sealed_key), ALGORITHM, false, ['sign']);
  return { key, certificate: new Uint8Array(row.certificate) };
}

/** Gives `{key, certificate, chain}` for `{holder, name}`, where `holder` is an id. */
export async function signingCredential(context, signer) {
  const platform = await credentialOf(context, PLATFORM);
  return { ...(await credentialOf(context, signer, platform)), chain: [platform.certificate] };
}

export async function platformCertificatePem(context) {
  const { certificate } = await credentialOf(context, PLATFORM);
  return `${new x509.X509Certificate(certificate).toString('pem')}\n`;
}

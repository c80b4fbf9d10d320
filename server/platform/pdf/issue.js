// Import this lazily: its libraries are slow to load, and each signer needs it once.
import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import moment from 'moment-timezone';

const YEARS_VALID = 30;

/** Gives DER. `issuer` is `{certificate, privateKey}`; without one, the result is an authority. */
export async function issueCertificate(name, keys, now, issuer) {
  const subject = new x509.Name([{ CN: [{ utf8String: name }] }]);
  const { digitalSignature, nonRepudiation, keyCertSign } = x509.KeyUsageFlags;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer ? new x509.X509Certificate(issuer.certificate).subjectName : subject,
    notBefore: moment(now).subtract(1, 'day').toDate(),
    notAfter: moment(now).add(YEARS_VALID, 'years').toDate(),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(!issuer, undefined, true),
      new x509.KeyUsagesExtension(issuer ? digitalSignature + nonRepudiation : keyCertSign, true),
    ],
  });
  return Buffer.from(certificate.rawData);
}

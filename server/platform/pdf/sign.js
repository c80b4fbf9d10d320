import { CryptoKeySigner, PDF } from '@libpdf/core';

// Room for two certificates under the longest name.
const SIGNATURE_BYTES = 2048;

/** Adds a PAdES signature over the whole file, and gives the new bytes. */
export async function sign(bytes, { privateKey, certificate, chain }, signingTime) {
  const pdf = await PDF.load(new Uint8Array(bytes));
  const signed = await pdf.sign({
    signer: new CryptoKeySigner(privateKey, certificate, 'EC', 'ECDSA', chain),
    subFilter: 'ETSI.CAdES.detached',
    estimatedSize: SIGNATURE_BYTES,
    signingTime,
  });
  return signed.bytes;
}

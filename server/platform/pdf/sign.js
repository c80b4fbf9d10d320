/** Adds a PAdES signature in the name of `signer`, which is `{holder, name}`. Gives the new bytes. */
export async function signPdf(context, bytes, signer) {
  const [{ CryptoKeySigner, PDF }, { signingCredential }] = await Promise.all([
    import('@libpdf/core'),
    import('./certificates.js'),
  ]);
  const { key, certificate, chain } = await signingCredential(context, signer);
  const pdf = await PDF.load(new Uint8Array(bytes));
  const signed = await pdf.sign({
    signer: new CryptoKeySigner(key, certificate, 'EC', 'ECDSA', chain),
    subFilter: 'ETSI.CAdES.detached',
    signingTime: new Date(context.clock.now()),
  });
  return Buffer.from(signed.bytes);
}

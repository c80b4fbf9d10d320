import { signingCredential } from './certificates.js';
import { makeInWorker } from './pool.js';

/**
 * Typesets PDF/A and gives its bytes. `template` is the file URL of a Typst template that reads
 * `json(bytes(sys.inputs.data))`. Passing `data` that way keeps what people typed from being read as markup.
 */
export const renderPdf = (template, data, createdAt) =>
  makeInWorker({ template: template.href, inputData: data, createdAt });

/**
 * The same, with a PAdES signature in the name of `signer`, which is `{holder, name}`.
 * This template reads `/data.json`, which is quicker for a page made often, and the QR code of `link` from `/qr.svg`.
 */
export const renderSignedPdf = async (context, template, data, { signer, link }) =>
  makeInWorker({
    template: template.href,
    fileData: data,
    link,
    createdAt: context.clock.now(),
    credential: await signingCredential(context, signer),
  });

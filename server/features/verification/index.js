// How people and systems outside the clinic check and read a prescription.
import { z } from 'zod';
import { openPrescription } from '#features/prescriptions/queries.js';
import { get } from '#platform/http/route.js';
import { platformCertificatePem } from '#platform/pdf/certificates.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { bundleOf } from './fhir.js';
import { PAGE_HEADERS, pageOf, UNKNOWN_CODE_PAGE } from './page.js';
import { readPublicRecord } from './record.js';
import { voidCopyFor } from './void-copy.js';

const FHIR = 'application/fhir+json';
const PEM = 'application/x-pem-file';

export const verification = {
  name: 'verification',
  settings: () => z.object({ PRESCRIPTION_VALID_DAYS: z.coerce.number().int().min(1).max(3650).default(90) }),
  fileStandIns: { prescription: voidCopyFor },
  routes: [
    get(
      '/verify/:code',
      {
        access: 'public',
        summary: 'Whether a prescription is valid, voided or expired',
        params: z.object({ code: z.string() }),
        produces: ['text/html', 'application/json'],
      },
      async (context, { params, headers }, reply) => {
        const record = await readPublicRecord(context, params.code);
        if (headers.accept?.includes('application/json')) {
          if (!record) throw generalRefusals.not_found();
          return reply.type('application/json').send(JSON.stringify(record));
        }
        reply.headers(PAGE_HEADERS);
        return record ? reply.send(pageOf(record)) : reply.code(404).send(UNKNOWN_CODE_PAGE);
      },
    ),
    get(
      '/signing-certificate',
      {
        access: 'public',
        summary: "The certificate that vouches for prescribers' signatures",
        produces: [PEM],
      },
      async (context, request, reply) => {
        const pem = await platformCertificatePem(context);
        return reply
          .type(PEM)
          .header('content-disposition', 'attachment; filename="telepsych.pem"')
          .send(pem);
      },
    ),
    get(
      '/prescriptions/:id/fhir',
      { access: 'practice', summary: 'A prescription as a FHIR R4 Bundle', produces: [FHIR] },
      async (context, { params }, reply) => {
        const bundle = bundleOf(await openPrescription(context, params.id), context.clock.now());
        return reply.type(FHIR).send(JSON.stringify(bundle));
      },
    ),
  ],
};

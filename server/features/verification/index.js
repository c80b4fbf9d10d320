// How people and systems outside the clinic check and read a prescription.
import { z } from 'zod';
import { openPrescription } from '#features/prescriptions/queries.js';
import { get } from '#platform/http/route.js';
import { bundleOf } from './fhir.js';
import { pageOf } from './page.js';
import { readPublicRecord } from './record.js';

const FHIR = 'application/fhir+json';
const PEM = 'application/x-pem-file';

export const verification = {
  name: 'verification',
  settings: () => z.object({ PRESCRIPTION_VALID_DAYS: z.coerce.number().int().min(1).max(3650).default(90) }),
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
          return reply.type('application/json').send(JSON.stringify(record));
        }
        return reply.type('text/html; charset=utf-8').send(pageOf(record));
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
        const { platformCertificatePem } = await import('#platform/pdf/certificates.js');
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
        const bundle = bundleOf(await openPrescription(context, params.id));
        return reply.type(FHIR).send(JSON.stringify(bundle));
      },
    ),
  ],
};

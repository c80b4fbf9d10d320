import { languageOf } from '#platform/http/errors.js';
import { done, DONE, listOf } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { pageQuery, withReason } from '#rules/fields.js';
import { draftChange, draftRequest, prescriptionSearch, signRequest } from '#rules/prescribing/schemas.js';
import { checkDraft } from './checks.js';
import { changeDraft, createDraft, discardDraft } from './drafts.js';
import { listPrescriptions, mayReadPdf, openPrescription } from './queries.js';
import { readRecent } from './recent.js';
import { checksReply, prescriptionReply, recentReply } from './replies.js';
import { signPrescription, voidPrescription } from './signing.js';

// A suspended psychiatrist writes nothing new, but can still withdraw what they wrote.
const forCarers = { access: 'practice', reply: prescriptionReply };
const forPrescribers = { access: 'prescriber', reply: prescriptionReply };
const list = listOf(prescriptionReply);

export const prescriptions = {
  name: 'prescriptions',
  fileReaders: { prescription: mayReadPdf },
  routes: [
    get(
      '/prescriptions',
      {
        ...forCarers,
        summary: "A patient's prescriptions, or all your own, newest first",
        query: prescriptionSearch,
        reply: list,
      },
      (context, { query }) => listPrescriptions(context, query),
    ),
    get(
      '/prescriptions/recent',
      { ...forPrescribers, summary: 'The lines and diagnoses that you signed lately', reply: recentReply },
      readRecent,
    ),
    get('/prescriptions/:id', { ...forCarers, summary: 'One prescription' }, (context, { params }) =>
      openPrescription(context, params.id),
    ),
    get(
      '/prescriptions/:id/checks',
      { ...forCarers, summary: "A draft's warnings, and what could not be checked", reply: checksReply },
      (context, request) => checkDraft(context, request.params.id, languageOf(request)),
    ),
    post(
      '/prescriptions',
      {
        ...forPrescribers,
        summary: 'Start a draft, which may renew or replace a prescription',
        body: draftRequest,
      },
      (context, { body }) => createDraft(context, body),
    ),
    post(
      '/prescriptions/:id',
      { ...forPrescribers, summary: "Replace a draft's content", body: draftChange },
      (context, { params, body }) => changeDraft(context, params.id, body),
    ),
    post(
      '/prescriptions/:id/discard',
      { ...forCarers, summary: 'Delete your draft', reply: done },
      async (context, { params }) => {
        await discardDraft(context, params.id);
        return DONE;
      },
    ),
    post(
      '/prescriptions/:id/sign',
      { ...forPrescribers, summary: 'Sign a draft, which freezes it and makes its PDF', body: signRequest },
      (context, { params, body }) => signPrescription(context, params.id, body),
    ),
    post(
      '/prescriptions/:id/void',
      { ...forCarers, summary: 'Void a prescription that you signed', body: withReason },
      (context, { params, body }) => voidPrescription(context, params.id, body),
    ),
    get(
      '/patient-service/patients/:id/prescriptions',
      {
        access: 'patient_service',
        summary: "A patient's signed and voided prescriptions",
        query: pageQuery,
        reply: list,
      },
      (context, { params, query }) => listPrescriptions(context, { ...query, patient_id: params.id }),
    ),
  ],
};

import countries from 'i18n-iso-countries/codes.json' with { type: 'json' };
import { z } from 'zod';
import {
  choice,
  date,
  email,
  filePath,
  id,
  LANGUAGES,
  newPassword,
  password,
  text,
  timeZone,
  typed,
  withReason,
} from '../fields.js';
import { SPECIALTIES } from './licence.js';

const country = typed(z.enum(countries.map(([alpha2]) => alpha2)), value => value.toUpperCase());

const fullName = text(120);

export const licenceRequest = z.object({
  full_name: fullName.optional(),
  specialty: choice(SPECIALTIES).optional(),
  licence_number: typed(text(60)),
  licence_country: country,
  licence_expiry: date,
  licence_doc_path: filePath,
});

export const signUpRequest = licenceRequest.extend({
  id: id.optional(),
  full_name: fullName,
  specialty: choice(SPECIALTIES),
  email,
  password: newPassword,
  timezone: timeZone,
  language: choice(LANGUAGES),
});

export const signInRequest = z.object({ email, password });

export const refreshRequest = z.object({ refresh_token: z.string().min(1).max(200), id: id.optional() });

export const resetRequest = z.object({ email });

export const resetConfirmation = z.object({
  email,
  code: typed(text(20), value => value.replace(/[\s-]/g, '')),
  password: newPassword,
});

export const passwordChange = z.object({ password, new_password: newPassword });

export const profileRequest = z.object({
  language: choice(LANGUAGES).optional(),
  timezone: timeZone.optional(),
});

export const deletionRequest = z.object({
  id: id.optional(),
  email: typed(email, value => value.replace(/\s/g, '')),
});

export const reviewerRequest = z.object({
  id: id.optional(),
  full_name: fullName,
  email,
  password: newPassword,
});

export const approvalRequest = z.object({ submission_id: id.optional() });

export const rejectionRequest = approvalRequest.extend(withReason.shape);

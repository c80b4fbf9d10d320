import { z } from 'zod';
import { iban } from '#rules/money/iban.js';

const SAMPLE_ACCOUNT = { PAYER_NAME: 'Telepsych Demo', PAYER_IBAN: 'SA4420000001234567891234' };

const payingAccount = z.object({
  PAYER_NAME: z.string().trim().max(140).optional(),
  PAYER_IBAN: z
    .string()
    .refine(value => iban.safeParse(value).success, { error: 'is not a valid IBAN', abort: true })
    .transform(value => iban.parse(value))
    .optional(),
  PAYER_BIC: z
    .string()
    .regex(/^[A-Z]{6}[A-Z2-9][A-NP-Z0-9]([A-Z0-9]{3})?$/, 'is not a valid BIC')
    .optional(),
});

/** `payer` is null until the paying account is set: only making a batch needs it. */
export const settings = mode =>
  payingAccount.transform(given => {
    const env = mode === 'demo' ? { ...SAMPLE_ACCOUNT, ...given } : given;
    const payer = {
      payer_name: env.PAYER_NAME,
      payer_iban: env.PAYER_IBAN,
      payer_bic: env.PAYER_BIC ?? null,
    };
    return { payer: payer.payer_name && payer.payer_iban ? payer : null };
  });

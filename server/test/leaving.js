// The steps of tests in which a provider asks for deletion.
import { PASSWORD } from './clinic.js';

export const IBAN = 'SA0380000000608010167519';

export const leave = provider => provider.post('/deletion-requests', { email: provider.email });

export async function listedRequest(clinic, provider) {
  const { items } = await clinic.operator.get('/operator/deletion-requests');
  return items.find(request => request.provider_id === provider.id);
}

export async function addBankAccount(clinic, provider, { verified = true, ...fields } = {}) {
  const details = { holder_name: provider.full_name, iban: IBAN, password: PASSWORD, ...fields };
  const { id } = await provider.post('/bank-accounts', details);
  if (verified) await (await clinic.reviewer()).post(`/review/bank-accounts/${id}/approve`);
}

/** Books, pays for and holds a session, and gives it. */
export const earn = async (clinic, provider, booking) =>
  clinic.holdSession(provider, await clinic.pay(await clinic.book(provider, booking)));

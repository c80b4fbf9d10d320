import { owedTo } from '#features/finances/closing.js';
import { readPage } from '#platform/database/paging.js';
import { erasureDueAt } from '#rules/accounts/deletion.js';

export const presentRequest = request => ({ ...request, due_at: erasureDueAt(request) });

/** Oldest first. The payee is shown for as long as anything is owed. */
export async function listDeletionRequests(context, page) {
  const requests = context.db
    .selectFrom('deletion_requests')
    .innerJoin('providers', 'providers.id', 'deletion_requests.provider_id')
    .selectAll('deletion_requests')
    .select('full_name');
  const list = await readPage(requests, page, { by: ['requested_at', 'deletion_requests.id'] });

  const items = [];
  for (const request of list.items) {
    const { items: owed, bank_account: bankAccount } = await owedTo(context, request.provider_id);
    const payee = { full_name: request.full_name, email: request.contact_email, bank_account: bankAccount };
    items.push({ ...presentRequest(request), owed, payee: owed.length > 0 ? payee : null });
  }
  return { ...list, items };
}

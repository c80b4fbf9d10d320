// A bank's references hold 35 characters: an id without its hyphens, and for a group its currency too.
export const referenceOf = id => id.replaceAll('-', '');

export const groupReferenceOf = (batchId, currency) => referenceOf(batchId) + currency;

/** Gives `{id, currency}`, or null for a reference that cannot be ours. */
export function readReference(reference) {
  const [, id, currency] = /^([\da-f]{32})([a-z]{3})?$/i.exec(referenceOf(reference ?? '')) ?? [];
  return id ? { id, currency: currency?.toUpperCase() } : null;
}

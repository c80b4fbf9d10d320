/**
 * Lets other features take part in a change, inside its transaction.
 * A feature lists what it reacts to under `reactions`.
 */
export async function react(context, happening, subject) {
  for (const feature of context.features) await feature.reactions?.[happening]?.(context, subject);
}

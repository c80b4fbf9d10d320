import { useState } from 'react';
import { dropDraft, keepDraft, useDrafts } from '@store/drafts';
import { warningAnswer } from '#rules/prescribing/schemas.js';

const nameOf = draftId => `reasons.${draftId}`;

export const dropReasons = draftId => dropDraft(nameOf(draftId));

/** Reasons are kept on the device by warning id, so they survive an edit of the draft and a change of the list. */
export function useWarningAnswers(draftId, warnings) {
  const reasons = useDrafts(drafts => drafts[nameOf(draftId)]);
  const [asked, setAsked] = useState(false);
  const reasonFor = id => reasons?.[id] ?? '';
  const overrides = warnings
    .filter(({ serious }) => serious)
    .map(({ id }) => ({ warning_id: id, reason: reasonFor(id) }));
  const missing = overrides.filter(answer => !warningAnswer.safeParse(answer).success);

  return {
    overrides,
    reasonFor,
    setReason: (id, reason) => keepDraft(nameOf(draftId), { ...reasons, [id]: reason }),
    isComplete: missing.length === 0,
    ask: () => setAsked(true),
    anyMissing: asked && missing.length > 0,
    isMissing: id => asked && missing.some(answer => answer.warning_id === id),
  };
}

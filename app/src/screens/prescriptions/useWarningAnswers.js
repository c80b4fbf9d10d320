import { useState } from 'react';
import { warningAnswer } from '#rules/prescribing/schemas.js';

/** Reasons are held by warning id, so they survive the list changing while they are typed. */
export function useWarningAnswers(warnings = []) {
  const [reasons, setReasons] = useState({});
  const [asked, setAsked] = useState(false);
  const reasonFor = id => reasons[id] ?? '';
  const overrides = warnings
    .filter(({ serious }) => serious)
    .map(({ id }) => ({ warning_id: id, reason: reasonFor(id) }));
  const missing = overrides.filter(answer => !warningAnswer.safeParse(answer).success);

  return {
    overrides,
    reasonFor,
    setReason: (id, reason) => setReasons(before => ({ ...before, [id]: reason })),
    isComplete: missing.length === 0,
    ask: () => setAsked(true),
    anyMissing: asked && missing.length > 0,
    isMissing: id => asked && missing.some(answer => answer.warning_id === id),
  };
}

/** Records who did what to which record. `details` holds ids and codes, never a patient's text. */
export const audit = ({ db, clock, caller }, action, subjectId, details = null) =>
  db
    .insertInto('audit_trail')
    .values({
      at: clock.now(),
      actor: caller.provider?.id ?? caller.kind,
      action,
      subject_id: subjectId,
      details: details && JSON.stringify(details),
    })
    .execute();

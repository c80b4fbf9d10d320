// The editor's form. Each keystroke is kept on the device until the server has it.
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useDraftSaving } from '@api/services/prescriptions';
import { useForm } from '@hooks/useForm';
import { dropDraft, keepDraft, readDraft } from '@store/drafts';
import { completePrescription, draftItem } from '#rules/prescribing/schemas.js';

const ITEM_FIELDS = Object.keys(draftItem.shape);

export const toLine = (item = {}) => Object.fromEntries(ITEM_FIELDS.map(field => [field, item[field] ?? '']));

const toValues = ({ diagnosis = '', items = [] } = {}) => ({
  diagnosis,
  items: items.length > 0 ? items.map(toLine) : [toLine()],
});

/** `draft` is the server's copy, if there is one. `onReview` gets the saved draft once it is complete. */
export function useDraftForm({ patientId, draft, onReview }) {
  const name = draft ? `prescription.${draft.id}` : `prescription.new.${patientId}`;
  const [kept] = useState(() => readDraft(name));
  // The revision that the typing started from, so that a newer one is never overwritten unseen.
  const [base] = useState(() => kept?.base ?? { id: draft?.id ?? uuid(), revision: draft?.revision });
  const [copyId] = useState(() => uuid());
  const saving = useDraftSaving();
  const forget = () => dropDraft(name);

  async function saveTo(target, content) {
    const saved = await saving.mutateAsync({ ...target, patientId, content });
    await forget();
    return saved;
  }

  const form = useForm({
    schema: completePrescription,
    initialValues: kept?.values ?? toValues(draft),
    onSubmit: async content => onReview(await saveTo(base, content)),
  });

  const { values } = form;
  const [opening] = useState(values);
  useEffect(() => {
    if (values !== opening) keepDraft(name, { base, values });
  }, [name, base, values, opening]);

  return {
    form,
    forget,
    restored: Boolean(kept),
    // The draft was edited, signed or discarded on another device.
    overtaken: [404, 409].includes(saving.error?.status),
    save: content => saveTo(base, content),
    saveCopy: content => saveTo({ id: copyId }, content),
  };
}

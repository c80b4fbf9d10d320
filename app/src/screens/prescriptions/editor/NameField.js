import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentPrescribing } from '@api/services/prescriptions';
import { medicineKey } from '#rules/prescribing/courses.js';
import { drugsNamedIn, searchFormulary } from '#rules/prescribing/formulary.js';
import { toLine } from '#rules/prescribing/lines.js';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { isolated, searchKey } from '#rules/text.js';
import { ControlledNotice } from '../MedicineLine';
import { useLineWording } from '../useLineWording';
import { Offers } from './Offers';
import { PrintedField } from './PrintedField';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

const MAX_RECENT = 3;

/** Offers the prescriber's recent lines and the formulary's names. Free text is always allowed. */
function Name({ index }) {
  const { t, i18n } = useTranslation('prescriptions');
  const { line, change, field } = useLine(index);
  const wording = useLineWording();
  const recent = useRecentPrescribing().data?.lines ?? [];
  const [openedWith] = useState(() => drugsNamedIn(line.name));
  const [named, found] = useMemo(() => [drugsNamedIn(line.name), searchFormulary(line.name)], [line.name]);

  const matchesTyping = item =>
    searchKey(item.name).startsWith(searchKey(line.name)) ||
    found.some(drug => drug.id === medicineKey(item));
  const recentOffers = (line.dose ? [] : recent)
    .filter(matchesTyping)
    .slice(0, MAX_RECENT)
    .map(item => ({ title: wording.inBrief(item), onPress: () => reuse(item) }));

  function reuse(item) {
    const { follows_previous: follows, instructions, ...medicine } = toLine(item);
    change(medicine);
  }

  function pick(drug) {
    const hadAnotherDrug = openedWith.length > 0 && !openedWith.includes(drug);
    change({ name: drug.name.en, form: drug.form, ...(hadAnotherDrug && { dose: '', quantity: null }) });
  }
  const titleOf = drug => (i18n.language === 'ar' ? `${drug.name.ar} · ${drug.tallMan}` : drug.tallMan);
  const nameOffers = (named.length > 0 && line.form ? [] : found).map(drug => ({
    title: titleOf(drug),
    onPress: () => pick(drug),
  }));

  function hint() {
    if (named.length > 0) return t('checkedAs', { names: isolated(named.map(titleOf).join(' + ')) });
    return line.name.trim().length > 1 && t(found.length > 0 ? 'pickMatch' : 'notListed');
  }

  return (
    <>
      <PrintedField
        {...field('name')}
        hint={hint()}
        autoFocus={index > 0 && !line.name}
        autoCorrect={false}
        maxLength={MAX_LENGTHS.name}
      />
      <Offers label={t('offers.names')} offers={nameOffers} />
      {!line.follows_previous && <Offers label={t('offers.lines')} offers={recentOffers} />}
      {named.some(drug => drug.controlled) && <ControlledNotice />}
    </>
  );
}

export const NameField = typedFirst({ shows: ['name'], reads: ['dose', 'form', 'follows_previous'] }, Name);

import { FormikProvider } from 'formik';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileChange } from '@api/services/account';
import { PickerField, SubmitButton } from '@components/form';
import { Hint, ListRow, Sheet } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useFormats } from '@hooks/useFormats';
import { countryKeywords } from '@screens/account';
import { toast } from '@store/overlays';
import { profileRequest } from '#rules/accounts/schemas.js';

const nameOf = zone => zone.replaceAll('_', ' ');

/** Zone names are English, so each can also be found by its country. */
function zoneOptions() {
  const keywords = {};
  for (const country of moment.tz.countries()) {
    for (const zone of moment.tz.zonesForCountry(country))
      keywords[zone] = `${keywords[zone] ?? ''} ${countryKeywords(country)}`;
  }
  return moment.tz.names().map(zone => ({ value: zone, label: nameOf(zone), keywords: keywords[zone] }));
}

function TimeZoneSheet({ zone, onClose }) {
  const { t } = useTranslation('settings');
  const change = useProfileChange();
  const [zones] = useState(zoneOptions);
  const form = useForm({
    schema: profileRequest,
    initialValues: { timezone: zone },
    async onSubmit(request) {
      await change.mutateAsync(request);
      toast(t('timeZoneChanged'));
      onClose();
    },
  });
  return (
    <FormikProvider value={form}>
      <Sheet title={t('changeTimeZone')} onClose={onClose} footer={<SubmitButton title={t('common:save')} />}>
        <PickerField name="timezone" label={t('timeZone')} options={zones} />
        <Hint>{t('timeZoneHint')}</Hint>
      </Sheet>
    </FormikProvider>
  );
}

export function TimeZoneRow() {
  const { t } = useTranslation('settings');
  const { zone } = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="earth" title={t('timeZone')} subtitle={nameOf(zone)} onPress={() => setOpen(true)} />
      {open && <TimeZoneSheet zone={zone} onClose={() => setOpen(false)} />}
    </>
  );
}

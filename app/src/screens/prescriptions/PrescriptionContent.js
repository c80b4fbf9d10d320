import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Hint, Stack, Text } from '@components/ui';
import { asPrinted } from '#rules/prescribing/direction.js';
import { ControlledNotice, MedicineLine, Supply } from './MedicineLine';

/** The diagnosis and the medicines, shown the same way before and after signing. */
export function PrescriptionContent({ prescription: { diagnosis, items } }) {
  const { t } = useTranslation('prescriptions');
  return (
    <Card>
      <Stack gap="xs">
        <Hint>{t('fields.diagnosis')}</Hint>
        <Text own>{asPrinted(diagnosis)}</Text>
      </Stack>
      {items.map(item => (
        <Fragment key={item.id}>
          {!item.follows_previous && <Divider />}
          <MedicineLine item={item}>
            <Supply item={item} />
          </MedicineLine>
        </Fragment>
      ))}
      {items.some(item => item.controlled) && <ControlledNotice />}
    </Card>
  );
}

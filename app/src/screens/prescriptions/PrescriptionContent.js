import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact, Text } from '@components/ui';
import { leftToRight } from '#rules/text.js';
import { MedicineLine } from './MedicineLine';

// Inside Arabic text, 25-50 mg would otherwise show as mg 50-25.
const withDosesInOrder = text => text.replace(/\d+(?:[.,/–-]\d+)*(?: ?[a-zµ]+)?/gi, leftToRight);

/** The diagnosis and the medicines, shown the same way before and after signing. */
export function PrescriptionContent({ prescription: { diagnosis, items } }) {
  const { t } = useTranslation('prescriptions');
  return (
    <>
      <Card title={t('fields.diagnosis')}>
        <Text own>{diagnosis}</Text>
      </Card>
      <Card title={t('medicines')}>
        {items.map(item => (
          <Fragment key={item.id}>
            <Divider />
            <MedicineLine item={item}>
              <Fact
                label={t('duration')}
                value={item.duration_days && t('common:days', { count: item.duration_days })}
              />
              <Fact label={t('fields.quantity')} value={item.quantity} />
              {Boolean(item.instructions) && <Text own>{withDosesInOrder(item.instructions)}</Text>}
            </MedicineLine>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

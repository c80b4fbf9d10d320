import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlans } from '@api/services/plans';
import { Badge, Button, Card, Hint, ListRow, Loaded, Sheet } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { PlanContents } from './PlanContents';
import { useOwnActivePlan } from './useOwnActivePlan';

export function PatientPlans({ patient }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const formats = useFormats();
  const query = usePlans(patient.id);
  const ownPlan = useOwnActivePlan(patient.id);
  const [opened, setOpened] = useState(null);
  const write = afresh => navigation.navigate('PlanEditor', { patientId: patient.id, afresh });

  return (
    <Card title={t('title')}>
      <Loaded query={query} rows={1} height={44}>
        {plans => (
          <>
            {plans.length === 0 && <Hint>{t('empty')}</Hint>}
            {plans.map(plan => (
              <ListRow
                key={plan.id}
                title={t('version', { version: plan.version })}
                subtitle={`${plan.provider_name}\n${formats.date(plan.created_at)}`}
                trailing={
                  <Badge
                    tone={plan.is_active ? 'success' : 'neutral'}
                    text={t(plan.is_active ? 'active' : 'inactive')}
                  />
                }
                onPress={() => setOpened(plan)}
              />
            ))}
            {ownPlan && (
              <Button
                variant="outlined"
                icon="pencil-outline"
                title={t('edit')}
                onPress={() => write(false)}
              />
            )}
            <Button
              variant={ownPlan ? 'plain' : 'outlined'}
              icon="plus"
              title={t('new')}
              onPress={() => write(true)}
            />
          </>
        )}
      </Loaded>
      {opened && (
        <Sheet title={t('version', { version: opened.version })} onClose={() => setOpened(null)}>
          <PlanContents plan={opened} />
        </Sheet>
      )}
    </Card>
  );
}

import { FieldArray, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { ChoiceField, DateField, TextField } from '@components/form';
import { Button, Card } from '@components/ui';
import { GOAL_STATUSES, MAX_GOALS } from '#rules/plans/schemas.js';

export function GoalFields() {
  const { t } = useTranslation('plans');
  const { goals } = useFormikContext().values;
  const statuses = GOAL_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }));
  return (
    <FieldArray name="goals">
      {({ push, remove }) => (
        <>
          {goals.map((goal, index) => (
            <Card
              key={goal.id}
              title={t('goalNumber', { number: index + 1 })}
              action={
                <Button compact variant="plain" title={t('common:remove')} onPress={() => remove(index)} />
              }
            >
              <TextField name={`goals.${index}.text`} label={t('goal')} />
              <DateField name={`goals.${index}.target_date`} label={t('targetDate')} />
              <ChoiceField name={`goals.${index}.status`} label={t('status')} options={statuses} />
            </Card>
          ))}
          {goals.length < MAX_GOALS && (
            <Button
              variant="tinted"
              icon="plus"
              title={t('addGoal')}
              onPress={() => push({ id: uuid(), text: '', target_date: '', status: 'open' })}
            />
          )}
        </>
      )}
    </FieldArray>
  );
}

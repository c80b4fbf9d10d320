import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { hasUnsentWork } from '@api/outbox';
import { useDeletionRequest } from '@api/services/account';
import { EmailField, SubmitButton } from '@components/form';
import { Screen } from '@components/Screen';
import { Card, ListRow, Notice, Page } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { useProvider } from '@store/account';
import { toast } from '@store/overlays';
import { hasPractice } from '#rules/accounts/licence.js';
import { deletionRequest } from '#rules/accounts/schemas.js';
import { leftToRight } from '#rules/text.js';

const CONSEQUENCES = [
  { name: 'closed', icon: 'account-off-outline' },
  { name: 'sessions', icon: 'calendar-remove-outline', practiceOnly: true },
  { name: 'money', icon: 'bank-outline', practiceOnly: true },
  { name: 'erased', icon: 'delete-clock-outline' },
  { name: 'kept', icon: 'archive-lock-outline' },
];

export function DataDeletion() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const provider = useProvider();
  const deletion = useDeletionRequest();
  const form = useForm({
    schema: deletionRequest,
    initialValues: { email: '' },
    async onSubmit(request) {
      await deletion.mutateAsync(request);
      toast(t('requested'));
    },
  });
  if (!provider) return null;

  return (
    <FormikProvider value={form}>
      <Screen title={t('title')} footer={<SubmitButton variant="danger" title={t('confirm')} />}>
        <Page narrow>
          {hasUnsentWork() && <Notice tone="warning" text={t('unsent')} />}
          <Card>
            {CONSEQUENCES.filter(({ practiceOnly }) => !practiceOnly || hasPractice(provider)).map(
              ({ name, icon }) => (
                <ListRow key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.body`)} />
              ),
            )}
          </Card>
          <Card>
            <EmailField
              label={t('retype')}
              hint={t('retypeHint', { email: leftToRight(provider.email) })}
              autoComplete="off"
            />
          </Card>
        </Page>
      </Screen>
    </FormikProvider>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../ui';

/**
 * `guarded(leave)` asks first while a sheet's form is `dirty`.
 * Render `question` inside that sheet, since iOS shows a second modal only from within the first.
 */
export function useDiscardQuestion({ dirty }) {
  const { t } = useTranslation();
  const [pending, setPending] = useState(null);
  const stay = () => setPending(null);

  const question = pending && (
    <Sheet
      title={t('leave.title')}
      onClose={stay}
      footer={
        <>
          <Button variant="danger" title={t('leave.confirm')} onPress={pending.leave} />
          <Button variant="plain" title={t('leave.stay')} onPress={stay} />
        </>
      }
    >
      <Text>{t('leave.body')}</Text>
    </Sheet>
  );
  return { question, guarded: leave => () => (dirty ? setPending({ leave }) : leave()) };
}

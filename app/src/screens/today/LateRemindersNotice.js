import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@components/ui';
import { showAlarmSettings } from '@device/notifications';
import { useNotifiesOnTime } from '@hooks/useNotifiesOnTime';
import { usePreferences } from '@store/preferences';

export function LateRemindersNotice() {
  const { t } = useTranslation('today');
  const wanted = usePreferences(preferences => preferences.reminders);
  const onTime = useNotifiesOnTime();
  if (!wanted || onTime) return null;
  return (
    <Notice icon="alarm" title={t('lateReminders.title')} text={t('lateReminders.body')}>
      <Button compact variant="outlined" title={t('call:openSettings')} onPress={showAlarmSettings} />
    </Notice>
  );
}

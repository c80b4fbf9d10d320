import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '@components/ui';

export function ColleagueRow({ colleague, trailing }) {
  const { t } = useTranslation();
  return (
    <ListRow
      own
      leading={<Avatar name={colleague.full_name} />}
      title={colleague.full_name}
      subtitle={t(`specialty.${colleague.specialty}`)}
      trailing={trailing}
    />
  );
}

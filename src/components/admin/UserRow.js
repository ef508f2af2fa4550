import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/formatters';
import { convertToLocalPhone } from '../../utils/phone';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

/** A ListRow for a user. Its subtitle defaults to the role and phone. */
export function UserRow({ user, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name ?? t('admin:users.unnamed')}
      subtitle={joinDetails(t(`account:role.${user.role}`), convertToLocalPhone(user.phone))}
      {...rowProps}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { formatRoleAndPhone } from '../../utils/formatters';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

/** A ListRow for a user. Its subtitle defaults to the role and phone. */
export function UserRow({ user, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name ?? t('admin:users.unnamed')}
      subtitle={formatRoleAndPhone(user)}
      {...rowProps}
    />
  );
}

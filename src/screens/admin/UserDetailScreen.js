import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminTripList } from '../../components/admin/AdminTripList';
import { UserAccount } from '../../components/admin/UserAccount';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Tabs } from '../../components/ui/Tabs';

const TABS = ['account', 'trips'];

export function UserDetailScreen({ route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [tab, setTab] = useState('account');
  const options = TABS.map((value) => ({ value, label: t(`admin:user.tabs.${value}`) }));

  return (
    <Screen
      title={t('admin:user.title')}
      subheader={<Tabs options={options} value={tab} onChange={setTab} />}
    >
      {tab === 'account' ? (
        <UserAccount userId={userId} />
      ) : (
        <AdminTripList
          filters={{ userId }}
          emptyState={
            <EmptyState
              title={t('admin:user.noTripsTitle')}
              message={t('admin:user.noTripsMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}

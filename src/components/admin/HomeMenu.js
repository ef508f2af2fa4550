import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/formatters';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { DeletionDeadlineBadge } from './DeletionDeadline';

function MenuRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}

/** @param {{ overview?: import('../../api/schema').AdminOverview }} props */
export function HomeMenu({ overview = {} }) {
  const { t } = useTranslation();
  const { pendingDriverCount, activeTripCount, deletionRequestCount, nextDeletionDueAt } = overview;
  return (
    <>
      <ListCard>
        <MenuRow
          routeName="PendingDrivers"
          icon={IdCard}
          title={t('admin:pendingDrivers.title')}
          trailing={
            pendingDriverCount > 0 && (
              <Badge tone="warning" label={t('admin:home.pendingBadge', { pendingDriverCount })} />
            )
          }
        />
        <MenuRow
          routeName="ActiveTrips"
          icon={Route}
          title={t('admin:trips.title')}
          trailing={activeTripCount > 0 && <Badge label={formatNumber(activeTripCount)} />}
        />
        <MenuRow
          routeName="DeletionRequests"
          icon={UserRoundX}
          title={t('admin:deletions.title')}
          trailing={deletionRequestCount > 0 && <DeletionDeadlineBadge dueAt={nextDeletionDueAt} />}
        />
      </ListCard>
      <ListCard>
        <MenuRow routeName="Users" icon={UsersRound} title={t('admin:users.title')} />
        <MenuRow
          routeName="ServiceSettings"
          icon={SlidersHorizontal}
          title={t('admin:settings.title')}
        />
        <MenuRow routeName="Promotions" icon={TicketPercent} title={t('admin:promotions.title')} />
        <MenuRow routeName="AuditLog" icon={ScrollText} title={t('admin:audit.title')} />
      </ListCard>
    </>
  );
}

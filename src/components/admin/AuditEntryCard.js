import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Route from 'lucide-react-native/icons/route';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const getUserRoute = (userId) => ['UserDetail', { userId }];
const getTripRoute = (tripId) => ['AdminTrip', { tripId }];

const ACTIONS = {
  approve_driver: { icon: BadgeCheck, tone: 'success', getRoute: getUserRoute },
  reject_driver: { icon: ShieldOff, tone: 'warning', getRoute: getUserRoute },
  view_document: { icon: Eye, tone: 'neutral', getRoute: getUserRoute },
  block_user: { icon: Ban, tone: 'warning', getRoute: getUserRoute },
  unblock_user: { icon: LockOpen, tone: 'success', getRoute: getUserRoute },
  record_deletion_request: { icon: UserRoundX, tone: 'warning', getRoute: getUserRoute },
  dismiss_deletion_request: { icon: Undo2, tone: 'primary', getRoute: getUserRoute },
  delete_user: { icon: Trash2, tone: 'danger' },
  cancel_trip: { icon: Route, tone: 'warning', getRoute: getTripRoute },
  update_settings: { icon: SlidersHorizontal, tone: 'primary' },
  create_promotion: { icon: TicketPercent, tone: 'primary' },
  update_promotion: { icon: TicketPercent, tone: 'primary' },
  delete_promotion: { icon: TicketPercent, tone: 'warning' },
};

/** @param {{ entry: import('../../api/schema').AdminAction }} props */
export function AuditEntryCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, getRoute } = ACTIONS[entry.action];
  // A target without a label has been erased.
  const canOpenTarget = getRoute && entry.targetLabel !== null;

  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={joinDetails(t(`admin:audit.actions.${entry.action}`), entry.targetLabel)}
        subtitle={joinDetails(
          entry.adminName ?? t('account:role.admin'),
          formatDayAndTime(entry.createdAt),
        )}
        onPress={canOpenTarget ? () => navigation.navigate(...getRoute(entry.targetId)) : undefined}
      />
    </ListCard>
  );
}

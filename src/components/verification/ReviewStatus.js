import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../utils/dates';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ScreenContent } from '../ui/ScreenContent';

const APPEARANCES = {
  pending: { icon: Hourglass, tone: 'warning', nextStepTone: 'neutral' },
  approved: { icon: BadgeCheck, tone: 'success', nextStepTone: 'primary' },
};

/** The state of a pending or approved submission, with its three steps. */
export function ReviewStatus({ driverProfile: { verification, submittedAt } }) {
  const { t } = useTranslation();
  const { icon, tone, nextStepTone } = APPEARANCES[verification];
  return (
    <ScreenContent className="">
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`verification:status.${verification}.title`)}
        message={t(`verification:status.${verification}.message`)}
      >
        <ListCard>
          <ListRow
            icon={Check}
            tone="success"
            title={t('verification:steps.submitted')}
            subtitle={formatDayAndTime(submittedAt)}
          />
          <ListRow
            icon={icon}
            tone={tone}
            title={t('verification:steps.review')}
            subtitle={t(`verification:status.${verification}.review`)}
          />
          <ListRow
            icon={Radio}
            tone={nextStepTone}
            title={t('verification:steps.orders')}
            subtitle={t(`verification:status.${verification}.orders`)}
          />
        </ListCard>
      </EmptyState>
    </ScreenContent>
  );
}

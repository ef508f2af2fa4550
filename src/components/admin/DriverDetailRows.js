import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../utils/dates';
import { DetailRow } from '../ui/DetailRow';

/** @param {{ driverProfile: import('../../api/schema').DriverProfile }} props */
export function DriverDetailRows({ driverProfile }) {
  const { t } = useTranslation();
  const { plate, verification, submittedAt, lastSeenAt } = driverProfile;
  return (
    <>
      {plate !== null && <DetailRow label={t('account:profile.plate.label')} value={plate} />}
      <DetailRow
        label={t('admin:user.verification')}
        value={t(`admin:userStatus.${verification}`)}
      />
      {submittedAt !== null && (
        <DetailRow label={t('admin:user.submittedAt')} value={formatDayAndTime(submittedAt)} />
      )}
      {lastSeenAt !== null && (
        <DetailRow label={t('admin:user.lastSeenAt')} value={formatDayAndTime(lastSeenAt)} />
      )}
    </>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRoleAndPhone } from '../../utils/formatters';
import { VerifiedBadge } from '../trip/VerifiedBadge';
import { Avatar } from '../ui/Avatar';
import { Card, Divider } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { IconCircle } from '../ui/IconCircle';
import { SecondaryText, Text } from '../ui/Text';

export function ProfileCard({ user: { name, phone, role, driverProfile }, onEdit }) {
  const { t } = useTranslation();
  const isDriver = role === 'driver';
  return (
    <Card aria-label={t('account:profile.editLabel', { name })} onPress={onEdit}>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="medium" />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text size={18} weight="bold" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {isDriver && driverProfile.verification === 'approved' && <VerifiedBadge />}
          </View>
          <SecondaryText size={14}>{formatRoleAndPhone({ role, phone })}</SecondaryText>
        </View>
        <IconCircle icon={Pencil} tone="neutral" size={36} />
      </View>
      {isDriver && (
        <>
          <Divider />
          <DetailRow label={t('account:profile.plate.label')} value={driverProfile.plate} />
        </>
      )}
    </Card>
  );
}

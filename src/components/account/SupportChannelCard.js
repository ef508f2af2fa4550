import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openWhatsApp } from '../../services/contactService';
import { getCurrentUser } from '../../store/sessionStore';
import { convertToLocalPhone } from '../../utils/phone';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Heading, SecondaryText } from '../ui/Text';

/** @param {{ channel: { name: 'technical' | 'contracting', icon: Function, phone: string } }} props */
export function SupportChannelCard({ channel: { name, icon, phone } }) {
  const { t } = useTranslation();

  function createMessage() {
    const greeting = t(`account:support.${name}.greeting`);
    const user = getCurrentUser();
    if (!user) return greeting;
    return t('account:support.messageWithAccount', {
      greeting,
      role: t(`account:role.${user.role}`),
      phone: convertToLocalPhone(user.phone),
    });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} size={54} />
        <View className="flex-1">
          <Heading size={18}>{t(`account:support.${name}.title`)}</Heading>
          <SecondaryText selectable size={14}>
            {convertToLocalPhone(phone)}
          </SecondaryText>
        </View>
      </View>
      <SecondaryText size={14}>{t(`account:support.${name}.description`)}</SecondaryText>
      <Button
        label={t(`account:support.${name}.action`)}
        icon={MessageCircle}
        variant="success"
        onPress={() => openWhatsApp(phone, createMessage())}
      />
    </Card>
  );
}

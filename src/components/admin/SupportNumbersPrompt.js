import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../store/configStore';
import { Notice } from '../ui/Notice';

/** Shows while either WhatsApp number is unset. */
export function SupportNumbersPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useConfig();
  if (!config || (config.supportNumber && config.contractingNumber)) return null;

  return (
    <Notice
      icon={Headset}
      tone="warning"
      message={t('admin:home.supportPrompt')}
      actionLabel={t('admin:home.addSupportNumbers')}
      onAction={() => navigation.navigate('ServiceSettings', { isSupportFirst: true })}
    />
  );
}

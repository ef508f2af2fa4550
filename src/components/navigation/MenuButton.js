import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

export function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('common:menu.open')}
      variant="floating"
      onPress={navigation.openDrawer}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowRight}
      label={t('common:back')}
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}

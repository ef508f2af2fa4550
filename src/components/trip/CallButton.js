import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../services/contactService';
import { IconButton } from '../ui/IconButton';

/** @param {{ person: { name: string, phone: string } }} props */
export function CallButton({ person, variant = 'success' }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Phone}
      label={t('common:contact.call', { name: person.name })}
      variant={variant}
      onPress={() => callPhone(person.phone)}
    />
  );
}

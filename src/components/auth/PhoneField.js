import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isValidLocalPhone } from '../../api/validators';
import { colors } from '../../constants/tokens';
import { convertToLocalPhone } from '../../utils/phone';
import { formatPhoneInput } from '../../utils/signInInput';
import { IconCircle } from '../ui/IconCircle';
import { TextField } from '../ui/TextField';

/** The form's `phone` field. Its value is in the local form, however the number was entered. */
export function PhoneField({ control, onSubmitEditing }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: 'phone',
    rules: { validate: (phone) => isValidLocalPhone(phone) || t('auth:signIn.invalidPhone') },
  });

  return (
    <TextField
      ref={ref}
      label={t('auth:signIn.phone')}
      placeholder={t('auth:signIn.phonePlaceholder')}
      value={formatPhoneInput(value)}
      onChangeText={(text) => onChange(convertToLocalPhone(text))}
      onBlur={onBlur}
      onSubmitEditing={onSubmitEditing}
      error={error?.message}
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="done"
      inputClassName={`text-left text-18 ${value ? 'font-bold' : 'font-regular'}`}
      leading={isValidLocalPhone(value) && <IconCircle icon={Check} tone="solid" size={28} />}
      trailing={<Smartphone size={20} color={colors.foreground.secondary} />}
    />
  );
}

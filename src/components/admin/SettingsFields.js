import { useTranslation } from 'react-i18next';
import {
  DECIMAL_COUNT_BY_FIELD,
  getNumberError,
  getPhoneError,
} from '../../services/admin/adminSettingsService';
import { SecondaryText } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

/** `minimum` replaces the API's lower bound. */
export function NumberSettingField({ name, unit, minimum, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`admin:settings.fields.${name}`)}
      rules={{ validate: (text) => getNumberError(name, text, minimum) }}
      inputMode={DECIMAL_COUNT_BY_FIELD[name] > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      trailing={unit && <SecondaryText size={14}>{unit}</SecondaryText>}
      {...fieldProps}
    />
  );
}

export function PhoneSettingField({ name, control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`admin:settings.fields.${name}`)}
      placeholder={t('admin:settings.phonePlaceholder')}
      rules={{ validate: getPhoneError }}
      inputMode="tel"
    />
  );
}

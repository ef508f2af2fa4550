import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/confirmationStore';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/Switch';

/** The verification switch. It explains the effect before it moves away from `savedValue`. */
export function OtpSettingCard({ control, savedValue }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'otpEnabled' });

  function confirmChange(isEnabled) {
    const change = isEnabled ? 'enable' : 'disable';
    return requestConfirmation({
      icon: isEnabled ? ShieldCheck : ShieldAlert,
      title: t(`admin:settings.otp.${change}.title`),
      message: t(`admin:settings.otp.${change}.message`),
      confirmLabel: t(`admin:settings.otp.${change}.confirm`),
      isDestructive: !isEnabled,
    });
  }

  async function handleChange(isEnabled) {
    if (isEnabled === savedValue || (await confirmChange(isEnabled))) onChange(isEnabled);
  }

  return (
    <Card>
      <SwitchRow
        label={t('admin:settings.fields.otpEnabled')}
        description={t('admin:settings.otp.description')}
        isOn={value}
        onChange={handleChange}
      />
      {value !== savedValue && (
        <Notice icon={ShieldAlert} tone="warning" message={t('admin:settings.otp.unsaved')} />
      )}
    </Card>
  );
}

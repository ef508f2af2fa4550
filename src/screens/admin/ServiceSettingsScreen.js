import { useTranslation } from 'react-i18next';
import { OtpSettingCard } from '../../components/admin/OtpSettingCard';
import { QueryScreen } from '../../components/admin/QueryScreen';
import {
  DispatchSettingsCard,
  FareSettingsCard,
  PolicySettingsCard,
  SettingsSkeleton,
  SupportSettingsCard,
} from '../../components/admin/SettingsCards';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useSettingsQuery } from '../../hooks/useAdminQueries';
import { useSettingsForm } from '../../hooks/useSettingsForm';

function SettingsForm({ settings, isSupportFirst = false }) {
  const { t } = useTranslation();
  const { control, submitForm, isSaving } = useSettingsForm(settings);
  return (
    <Screen
      title={t('admin:settings.title')}
      footer={<Button label={t('common:saveChanges')} isLoading={isSaving} onPress={submitForm} />}
    >
      <ScreenContent>
        {isSupportFirst && <SupportSettingsCard control={control} />}
        <FareSettingsCard control={control} />
        <DispatchSettingsCard control={control} />
        <OtpSettingCard control={control} savedValue={settings.otpEnabled} />
        {!isSupportFirst && <SupportSettingsCard control={control} />}
        <PolicySettingsCard control={control} savedVersion={settings.policyVersion} />
      </ScreenContent>
    </Screen>
  );
}

export function ServiceSettingsScreen({ route }) {
  const { t } = useTranslation();
  const settingsQuery = useSettingsQuery();
  return (
    <QueryScreen
      title={t('admin:settings.title')}
      query={settingsQuery}
      skeleton={<SettingsSkeleton />}
      errorTitle={t('admin:settings.errorTitle')}
    >
      {(settings) => (
        <SettingsForm settings={settings} isSupportFirst={route.params?.isSupportFirst} />
      )}
    </QueryScreen>
  );
}

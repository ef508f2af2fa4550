import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { SkeletonBlock, SkeletonList } from '../ui/Skeleton';
import { SecondaryText } from '../ui/Text';
import { ExampleFare } from './ExampleFare';
import { NumberSettingField, PhoneSettingField } from './SettingsFields';

export function FareSettingsCard({ control }) {
  const { t } = useTranslation();
  const priceProps = { control, unit: t('common:currency'), className: 'flex-1' };
  return (
    <Card title={t('admin:settings.sections.fare')}>
      <View className="flex-row gap-3">
        <NumberSettingField name="baseFareEgp" {...priceProps} />
        <NumberSettingField name="perKmEgp" {...priceProps} />
      </View>
      <ExampleFare control={control} />
      <SecondaryText>{t('admin:settings.fareHint')}</SecondaryText>
    </Card>
  );
}

export function DispatchSettingsCard({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('admin:settings.sections.dispatch')}>
      <View className="flex-row gap-3">
        <NumberSettingField
          control={control}
          name="orderTimeoutSec"
          unit={t('admin:settings.units.seconds')}
          className="flex-1"
        />
        <NumberSettingField
          control={control}
          name="radiusKm"
          unit={t('admin:settings.units.kilometers')}
          className="flex-1"
        />
      </View>
      <NumberSettingField
        control={control}
        name="maxDrivers"
        unit={t('admin:settings.units.drivers')}
      />
    </Card>
  );
}

export function SupportSettingsCard({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('admin:settings.sections.support')}>
      <PhoneSettingField control={control} name="supportNumber" />
      <PhoneSettingField control={control} name="contractingNumber" />
      <SecondaryText>{t('admin:settings.supportHint')}</SecondaryText>
    </Card>
  );
}

export function PolicySettingsCard({ control, savedVersion }) {
  const { t } = useTranslation();
  return (
    <Card title={t('admin:settings.sections.policy')}>
      <NumberSettingField
        control={control}
        name="policyVersion"
        minimum={savedVersion}
        hint={t('admin:settings.policyHint')}
      />
    </Card>
  );
}

export function SettingsSkeleton() {
  return (
    <SkeletonList
      count={3}
      item={
        <Card>
          <SkeletonBlock className="my-1 h-4 w-1/3" />
          <View className="flex-row gap-3">
            <SkeletonBlock className="h-13 flex-1" />
            <SkeletonBlock className="h-13 flex-1" />
          </View>
          <SkeletonBlock className="h-11" />
        </Card>
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STEPS = ['accepted', 'started', 'completed'];

export function TripProgress({ status }) {
  const { t } = useTranslation();
  const reachedStepCount = STEPS.indexOf(status) + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('trip:progress')}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={reachedStepCount}
      className="flex-row gap-1.5"
    >
      {STEPS.map((step, index) => (
        <View
          key={step}
          className={`h-1.5 flex-1 rounded-full ${index < reachedStepCount ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

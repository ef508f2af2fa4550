import { useTranslation } from 'react-i18next';
import { TripList } from '../../components/history/TripList';
import { Screen } from '../../components/ui/Screen';
import { Tabs } from '../../components/ui/Tabs';

export function TripHistoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const options = ['trips', 'promotions'].map((value) => ({
    value,
    label: t(`history:tabs.${value}`),
  }));
  return (
    <Screen
      title={t('history:title')}
      subheader={
        <Tabs
          options={options}
          value={route.params.tab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      <TripList />
    </Screen>
  );
}

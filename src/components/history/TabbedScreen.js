import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { Tabs } from '../ui/Tabs';

/** Shows the component of `componentsByTab` that the route's `tab` parameter names. */
export function TabbedScreen({ title, componentsByTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNames = Object.keys(componentsByTab);
  const selectedTab = useRoute().params?.tab ?? tabNames[0];
  const TabContent = componentsByTab[selectedTab];

  return (
    <Screen
      title={title}
      subheader={
        <Tabs
          options={tabNames.map((value) => ({ value, label: t(`history:tabs.${value}`) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      <TabContent />
    </Screen>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../ui/ListRow';

const ICON_BY_TOPIC = { location: MapPin, phone: Phone, deletion: ShieldCheck };

export function ConsentSummary() {
  const { t } = useTranslation();
  return (
    <View className="-mt-2">
      {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`auth:consent.topics.${topic}.title`)}
          subtitle={t(`auth:consent.topics.${topic}.description`)}
        />
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const APPEARANCE_BY_STATUS = {
  none: { icon: IdCard, tone: 'solid' },
  pending: { icon: Clock, tone: 'warning' },
  rejected: { icon: CircleX, tone: 'danger' },
};

/** @param {{ status: 'none' | 'pending' | 'rejected' }} props */
export function VerificationPrompt({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`driver:verification.${status}.title`)}
        subtitle={t(`driver:verification.${status}.hint`)}
        onPress={() => navigation.navigate('Verification')}
      />
    </ListCard>
  );
}

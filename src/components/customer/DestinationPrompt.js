import { useNavigation } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { colors, shadows } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { setDraftStop } from '../../store/orderDraftStore';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Greeting } from './Greeting';
import { LocationNotice } from './LocationNotice';
import { RecentDestinations } from './RecentDestinations';

/** The content of Home's sheet until there is a drop-off. */
export function DestinationPrompt({ hasMapTapHint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();

  return (
    <>
      <Greeting />
      <Touchable
        onPress={() => navigation.navigate('PlaceSearch', { kind: 'dropoff' })}
        className="min-h-14 flex-row items-center gap-3 rounded-full border border-border bg-white px-5"
        style={shadows.floating}
      >
        <Search size={22} color={colors.primary.DEFAULT} />
        <Text size={18} weight="semibold">
          {t('customer:stop.question.dropoff')}
        </Text>
      </Touchable>
      <LocationNotice />
      <RecentDestinations
        maxCount={isCompact ? 2 : 3}
        onSelect={(stop) => setDraftStop('dropoff', stop)}
        emptyState={
          hasMapTapHint && <Notice icon={MapPinned} message={t('customer:home.mapTapHint')} />
        }
      />
    </>
  );
}

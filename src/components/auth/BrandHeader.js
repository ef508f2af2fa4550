import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, shadows } from '../../constants/tokens';
import { Heading, Text } from '../ui/Text';
import { Tricycle } from '../ui/Tricycle';

const ARTWORK_WIDTH_RATIO = 0.76;

const LAYOUTS = {
  regular: {
    className: 'gap-2 pb-5',
    logoSize: 104,
    titleSize: 36,
    taglineSize: 16,
    align: 'center',
  },
  compact: {
    className: 'flex-row gap-3 pb-3',
    logoSize: 60,
    titleSize: 26,
    taglineSize: 13,
    align: 'start',
  },
};

export function BrandHeader({ tagline, isCompact }) {
  const { t } = useTranslation();
  const { className, logoSize, titleSize, taglineSize, align } =
    LAYOUTS[isCompact ? 'compact' : 'regular'];
  return (
    <View className={`items-center ${className}`}>
      <View
        className="items-center justify-center rounded-full bg-white"
        style={[{ width: logoSize, height: logoSize }, shadows.floating]}
      >
        <Tricycle width={logoSize * ARTWORK_WIDTH_RATIO} />
      </View>
      <View className="shrink">
        <Heading size={titleSize} align={align} color={colors.white}>
          {t('common:appName')}
        </Heading>
        <Text size={taglineSize} weight="semibold" align={align} color={colors.white}>
          {tagline}
        </Text>
      </View>
    </View>
  );
}

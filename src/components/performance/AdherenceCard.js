import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StatRow } from '../ui/StatRow';
import { SecondaryText, Text } from '../ui/Text';

function ProportionBar({ segments }) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  return (
    <View
      className={`h-2.5 flex-row gap-1 rounded-full ${visibleSegments.length === 0 ? 'bg-border' : ''}`}
    >
      {visibleSegments.map(({ label, value, color }) => (
        <View
          key={label}
          className="min-w-2.5 rounded-full"
          style={{ flex: value, backgroundColor: color }}
        />
      ))}
    </View>
  );
}

/** @param {{ adherence: import('../../api/schema').DriverStats['adherence'] }} props */
export function AdherenceCard({ adherence }) {
  const { t } = useTranslation();
  const { ratePercent, offersAccepted, offersRejected, offersMissed, offersTakenByOthers } =
    adherence;
  const hasRate = ratePercent !== null;
  const outcomes = [
    { label: t('history:adherence.accepted'), value: offersAccepted, color: colors.route },
    { label: t('history:adherence.rejected'), value: offersRejected, color: colors.danger.bright },
    { label: t('history:adherence.missed'), value: offersMissed, color: colors.neutral.DEFAULT },
  ];

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {t('history:adherence.title')}
          </Text>
          <SecondaryText>{t('history:adherence.description')}</SecondaryText>
        </View>
        <Text
          size={26}
          weight="bold"
          color={hasRate ? colors.success.DEFAULT : colors.foreground.secondary}
        >
          {hasRate ? `${ratePercent}%` : t('history:adherence.noRate')}
        </Text>
      </View>
      <ProportionBar segments={outcomes} />
      <StatRow stats={outcomes} />
      {offersTakenByOthers > 0 && (
        <Notice
          icon={Info}
          tone="neutral"
          message={t('history:adherence.takenByOthers', { count: offersTakenByOthers })}
        />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useRoleSwitch } from '../../hooks/useAccountActions';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Tricycle } from '../ui/Tricycle';

export function BecomeDriverCard() {
  const { t } = useTranslation();
  const { startAction, isPending } = useRoleSwitch('driver');
  return (
    <Touchable
      aria-label={t('account:menu.becomeDriverTitle')}
      aria-busy={isPending}
      disabled={isPending}
      onPress={startAction}
      className="flex-row items-center gap-3 rounded-card bg-primary-subtle px-4 py-3"
    >
      <View className="flex-1">
        <Text weight="semibold">{t('account:menu.becomeDriverTitle')}</Text>
        <Text size={13} color={colors.foreground.muted}>
          {t('account:menu.becomeDriverMessage')}
        </Text>
      </View>
      {isPending ? <ActivityIndicator color={colors.primary.DEFAULT} /> : <Tricycle width={70} />}
    </Touchable>
  );
}

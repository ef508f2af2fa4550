import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Choice } from '../ui/ChoiceGroup';
import { Text } from '../ui/Text';
import { Tricycle } from '../ui/Tricycle';

const ROLES = ['customer', 'driver'];

export function RolePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('auth:signIn.role')} className="flex-row gap-3">
      {ROLES.map((role) => {
        const label = t(`account:role.${role}`);
        const isSelected = role === value;
        const color = isSelected ? colors.primary.dark : colors.foreground.DEFAULT;
        return (
          <Choice
            key={role}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(role)}
            className="flex-1 items-center pb-2 pt-3"
          >
            <View className="h-9 justify-center">
              {role === 'driver' ? <Tricycle width={56} /> : <UserRound size={30} color={color} />}
            </View>
            <Text weight="semibold" align="center" color={color}>
              {label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A selectable surface, for choices that bring their own content. */
export function Choice({ label, isSelected, onPress, className = '', children }) {
  const stateClassName = isSelected ? 'border-primary bg-primary-subtle' : 'border-border bg-white';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`rounded-field border-[1.5px] ${stateClassName} ${className}`}
    >
      {children}
    </Touchable>
  );
}

/** @param {{ options: { value: string, label: string }[] }} props */
export function ChoiceGroup({ label, options, value, onChange, isHorizontal = false }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`gap-2 ${isHorizontal ? 'flex-row' : ''}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Choice
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-13 flex-row items-center gap-3 px-4 py-2 ${isHorizontal ? 'flex-1' : ''}`}
          >
            <View
              className={`h-5 w-5 rounded-full bg-white ${isSelected ? 'border-[6px] border-primary' : 'border-2 border-foreground-faint'}`}
            />
            <Text
              size={14}
              weight="semibold"
              color={isSelected ? colors.primary.dark : undefined}
              className="flex-1"
            >
              {option.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

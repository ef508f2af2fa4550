import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[] }} props */
export function Tabs({ options, value, onChange }) {
  return (
    <View role="tablist" className="flex-row border-b border-border bg-white">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-1 justify-center border-b-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
          >
            <Text
              weight="semibold"
              align="center"
              color={isSelected ? colors.primary.DEFAULT : colors.foreground.secondary}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/tokens';

const VARIANTS = {
  diagonal: {
    colors: [colors.primary.DEFAULT, colors.primary.DEFAULT, colors.primary.deep],
    locations: [0, 0.4, 1],
    start: { x: 1, y: 0 },
    end: { x: -0.15, y: 1.15 },
  },
  vertical: {
    colors: [colors.primary.DEFAULT, colors.primary.dark, colors.primary.deep],
    locations: [0.15, 0.7, 1],
  },
};

/** A View whose background is the brand's blue gradient. */
export function Gradient({ variant = 'diagonal', className = '', children, ...viewProps }) {
  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient {...VARIANTS[variant]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

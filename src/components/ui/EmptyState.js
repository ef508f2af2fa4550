import { View } from 'react-native';
import { FadeIn } from './FadeIn';
import { Illustration } from './Illustration';
import { Heading, SecondaryText } from './Text';

/** Centres the illustration and a message in the free space. `children` are its actions. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View className="grow justify-center px-6 py-4">
      <FadeIn>
        <Illustration icon={icon} tone={tone} />
        <Heading align="center" className="mt-3">
          {title}
        </Heading>
        <SecondaryText size={16} align="center">
          {message}
        </SecondaryText>
        {children && <View className="mt-4 gap-3">{children}</View>}
      </FadeIn>
    </View>
  );
}

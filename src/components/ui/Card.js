import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SURFACE_CLASSES = 'rounded-card border border-border bg-white';

/** A white card whose children are 12 apart. It is a button when it has `onPress`. */
export function Card({ title, className = '', children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container className={`gap-3 p-4 ${SURFACE_CLASSES} ${className}`} {...containerProps}>
      {Boolean(title) && (
        <Text role="heading" weight="semibold">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }) {
  return (
    <View className={`px-4 py-1 ${SURFACE_CLASSES}`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE } from '../../constants/tokens';
import { SecondaryText, Text } from './Text';

function getBorderClassName({ error, isFocused }) {
  if (error) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

/**
 * A labelled input with its error or hint below it. `leading` and `trailing` are elements inside
 * the border. Unlike Text, TextInput is not mirrored, so its `text-right` is the right edge.
 */
export function TextField({
  label,
  isLabelHidden = false,
  isPill = false,
  error,
  hint,
  leading,
  trailing,
  className = '',
  inputClassName = 'text-right font-semibold text-16',
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text size={14} weight="semibold">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 border bg-field px-4 ${isPill ? 'rounded-full' : 'rounded-field'} ${getBorderClassName({ error, isFocused })}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.foreground.secondary}
          cursorColor={colors.primary.DEFAULT}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className={`min-h-13 min-w-0 flex-1 py-3 text-foreground ${inputClassName}`}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        Boolean(hint) && <SecondaryText>{hint}</SecondaryText>
      )}
    </View>
  );
}

export function FieldError({ message, align }) {
  return (
    <Text
      role="alert"
      aria-live="polite"
      size={13}
      weight="semibold"
      align={align}
      color={colors.danger.dark}
    >
      {message}
    </Text>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}

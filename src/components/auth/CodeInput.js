import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { OTP_LENGTH, parseOtpInput } from '../../utils/signInInput';
import { Text } from '../ui/Text';

function getBoxClassName({ isFilled, isCurrent, hasError, isDisabled }) {
  if (isDisabled) return 'border border-border bg-neutral-tint';
  if (hasError) return `border-danger ${isCurrent ? 'border-2' : 'border'}`;
  if (isCurrent) return 'border-2 border-primary';
  return isFilled ? 'border border-primary bg-primary-subtle' : 'border border-neutral';
}

/** One box per digit, under a single invisible input that handles typing, pasting and autofill. */
export function CodeInput({ code, onChange, hasError, isDisabled }) {
  const { t } = useTranslation();
  return (
    <View>
      {/* Reversed, so that the boxes fill from left to right. */}
      <View aria-hidden className="flex-row-reverse gap-2">
        {Array.from({ length: OTP_LENGTH }, (_value, index) => {
          const isFilled = index < code.length;
          const isCurrent = index === code.length && !isDisabled;
          return (
            <View
              key={index}
              className={`h-15 flex-1 items-center justify-center rounded-md ${getBoxClassName({ isFilled, isCurrent, hasError, isDisabled })}`}
            >
              {isFilled && (
                <Text size={26} weight="bold" align="center">
                  {code[index]}
                </Text>
              )}
              {isCurrent && <View className="h-6 w-0.5 bg-primary" />}
            </View>
          );
        })}
      </View>
      {/* iOS passes no touches to a view whose opacity is 0. */}
      <TextInput
        aria-label={t('auth:code.label')}
        value={code}
        onChangeText={(text) => onChange(parseOtpInput(text, code))}
        readOnly={isDisabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute h-full w-full text-transparent opacity-[0.02]"
      />
    </View>
  );
}

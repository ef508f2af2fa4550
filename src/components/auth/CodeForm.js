import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShake } from '../../hooks/useShake';
import { getDevice } from '../../services/deviceService';
import { getErrorMessage } from '../../services/errorService';
import { signInWithCode } from '../../services/signInService';
import { OTP_LENGTH } from '../../utils/signInInput';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/TextField';
import { CodeInput } from './CodeInput';
import { ResendControl } from './ResendControl';

const RESEND_REQUIRED_ERROR_CODES = ['otp_voided', 'otp_expired'];
const REFUSAL_ERROR_CODES = ['otp_invalid', ...RESEND_REQUIRED_ERROR_CODES];

function CodeError({ error }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  return (
    <FieldError
      align="center"
      message={
        error.code === 'otp_invalid'
          ? t('auth:code.attemptsLeft', { message, count: error.details.attemptsLeft })
          : message
      }
    />
  );
}

/** Submits at the last digit. A refused code is cleared; after a network error it is kept. */
export function CodeForm({ resendAt }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { shakeStyle, startShake } = useShake();
  const signIn = useMutation({
    mutationFn: signInWithCode,
    onError(error) {
      if (!REFUSAL_ERROR_CODES.includes(error.code)) return;
      setCode('');
      startShake();
      getDevice().haptics.playFeedback('error');
    },
  });
  const isResendRequired = RESEND_REQUIRED_ERROR_CODES.includes(signIn.error?.code);

  function handleChange(nextCode) {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === OTP_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <View className="gap-4">
      <View className="gap-2">
        <Animated.View style={shakeStyle}>
          <CodeInput
            code={code}
            onChange={handleChange}
            hasError={signIn.error?.code === 'otp_invalid'}
            isDisabled={isResendRequired}
          />
        </Animated.View>
        {signIn.isError && <CodeError error={signIn.error} />}
      </View>
      <View className="gap-3">
        {!isResendRequired && (
          <Button
            label={t('auth:code.confirm')}
            isDisabled={code.length < OTP_LENGTH}
            isLoading={signIn.isPending}
            onPress={() => signIn.mutate(code)}
          />
        )}
        <ResendControl resendAt={resendAt} isMainAction={isResendRequired} />
      </View>
    </View>
  );
}

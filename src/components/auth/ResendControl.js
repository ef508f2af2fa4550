import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';
import { resendCode } from '../../services/signInService';
import { formatDayAndTime } from '../../utils/dates';
import { formatCountdown } from '../../utils/formatters';
import { Button } from '../ui/Button';
import { SecondaryText, Text } from '../ui/Text';

// The hourly and daily send limits give longer delays, which read better as a time of day.
const MAX_COUNTDOWN_SEC = 600;

/** Counts down to `resendAt`, then offers a new code. As the main action, its button always shows. */
export function ResendControl({ resendAt, isMainAction }) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsLeft(resendAt);
  const resend = useMutation({ mutationFn: resendCode });
  const canResend = secondsLeft === 0;
  const [delayLabel, delay] =
    secondsLeft > MAX_COUNTDOWN_SEC
      ? [t('auth:code.resendAt'), formatDayAndTime(resendAt)]
      : [t('auth:code.resendAfter'), formatCountdown(secondsLeft)];

  return (
    <>
      {(canResend || isMainAction) && (
        <Button
          label={t('auth:code.resend')}
          icon={RotateCcw}
          variant={isMainAction ? 'primary' : 'outline'}
          isDisabled={!canResend}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
      {!canResend && (
        <SecondaryText role="timer" size={14} align="center" className="pt-1">
          {`${delayLabel} `}
          <Text size={14} weight="bold">
            {delay}
          </Text>
        </SecondaryText>
      )}
    </>
  );
}

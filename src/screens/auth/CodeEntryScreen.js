import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeForm } from '../../components/auth/CodeForm';
import { BackButton } from '../../components/ui/BackButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { Heading, SecondaryText, Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { openWhatsApp } from '../../services/contactService';
import { getErrorMessage } from '../../services/errorService';
import { useSupportNumber } from '../../store/configStore';
import { cancelOtpChallenge, useSignInStore } from '../../store/signInStore';

export function CodeEntryScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const supportNumber = useSupportNumber();
  const { draft, otpChallenge } = useSignInStore();
  useBackHandler(cancelOtpChallenge);
  if (!otpChallenge) return null;

  const { phone } = draft;
  const { resendAt, sendErrorCode } = otpChallenge;
  return (
    <Screen
      background="white"
      subheader={
        <View className="flex-row items-center gap-3 px-5 py-2.5">
          <BackButton onPress={cancelOtpChallenge} />
          {isCompact && <Heading className="flex-1">{t('auth:code.title')}</Heading>}
        </View>
      }
    >
      <ScreenContent className="gap-4 px-6 pb-4">
        <View>
          {!isCompact && (
            <View className="gap-5 pt-5">
              <IconCircle icon={MessageCircle} tone="success" size={72} />
              <Heading size={26}>{t('auth:code.title')}</Heading>
            </View>
          )}
          <SecondaryText size={14}>
            {sendErrorCode ? t('auth:code.destination') : t('auth:code.sentTo')}
            <Text size={14} weight="bold">{` ${phone}`}</Text>
          </SecondaryText>
        </View>
        {sendErrorCode && (
          <Notice
            icon={TriangleAlert}
            tone="warning"
            message={getErrorMessage({ code: sendErrorCode })}
          />
        )}
        {/* The key clears the form for each new code. */}
        <CodeForm key={resendAt} resendAt={resendAt} />
        {supportNumber && (
          <TextButton
            label={t('auth:code.support')}
            onPress={() => openWhatsApp(supportNumber, t('auth:code.supportMessage', { phone }))}
            className="-mt-2"
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

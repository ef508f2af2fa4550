import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { ConsentSummary } from '../../components/auth/ConsentSummary';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { acceptPolicy, signOut } from '../../services/accountService';
import { useSupportNumber } from '../../store/configStore';
import { useConsentStore } from '../../store/consentStore';
import { useCurrentUser } from '../../store/sessionStore';

/** The options of a signed-in user who declines a new policy version. */
function DeclineLinks({ role, onOpenSupport }) {
  const { t } = useTranslation();
  const hasSupport = useSupportNumber() !== null && role !== 'admin';

  return (
    <>
      {hasSupport && (
        <TextButton
          label={t('account:support.technical.title')}
          color={colors.white}
          onPress={onOpenSupport}
        />
      )}
      <TextButton label={t('account:signOut.action')} color={colors.white} onPress={signOut} />
    </>
  );
}

export function ConsentScreen({ navigation }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const user = useCurrentUser();
  const deviceConsentVersion = useConsentStore((state) => state.consentVersion);
  const consent = useMutation({ mutationFn: acceptPolicy });
  const isPolicyUpdate = user !== null || deviceConsentVersion > 0;

  return (
    <BrandScreen
      tagline={t('auth:consent.tagline')}
      links={
        user && (
          <DeclineLinks role={user.role} onOpenSupport={() => navigation.navigate('Support')} />
        )
      }
      footer={
        <>
          <Button
            label={t('auth:consent.agree')}
            size={isCompact ? 'small' : 'medium'}
            isLoading={consent.isPending}
            onPress={consent.mutate}
          />
          <TextButton
            label={t('auth:consent.readPolicy')}
            onPress={() => navigation.navigate('Policy')}
            className="-mb-4"
          />
        </>
      }
    >
      <Heading size={20}>
        {isPolicyUpdate ? t('auth:consent.updateTitle') : t('auth:consent.title')}
      </Heading>
      <ConsentSummary />
    </BrandScreen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileFields } from '../../components/account/ProfileFields';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { Button } from '../../components/ui/Button';
import { Heading, SecondaryText } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { colors } from '../../constants/tokens';
import { useProfileForm } from '../../hooks/useProfileForm';
import { signOut, updateProfile } from '../../services/accountService';
import { useCurrentUser } from '../../store/sessionStore';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const profileUpdate = useMutation({ mutationFn: updateProfile });
  const form = useProfileForm(profileUpdate.mutate);
  if (!user) return null;

  return (
    <BrandScreen
      tagline={t('auth:profileSetup.tagline')}
      footer={
        <Button
          label={t('auth:profileSetup.submit')}
          isLoading={profileUpdate.isPending}
          onPress={form.submitForm}
        />
      }
      links={
        <>
          {user.role === 'driver' && (
            <TextButton
              label={t('auth:profileSetup.continueAsCustomer')}
              color={colors.white}
              disabled={profileUpdate.isPending}
              onPress={() => profileUpdate.mutate({ role: 'customer' })}
            />
          )}
          <TextButton
            label={t('auth:profileSetup.changePhone')}
            color={colors.white}
            onPress={signOut}
          />
        </>
      }
    >
      <View>
        <Heading size={20}>{t('auth:profileSetup.title')}</Heading>
        <SecondaryText size={14}>{t(`account:profile.visibility.${user.role}`)}</SecondaryText>
      </View>
      <ProfileFields form={form} />
    </BrandScreen>
  );
}

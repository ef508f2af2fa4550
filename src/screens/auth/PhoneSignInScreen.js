import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { PhoneField } from '../../components/auth/PhoneField';
import { RolePicker } from '../../components/auth/RolePicker';
import { Button } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/Switch';
import { TextButton } from '../../components/ui/TextButton';
import { colors } from '../../constants/tokens';
import { signInWithPhone } from '../../services/signInService';
import { useSupportNumber } from '../../store/configStore';
import { useSignInStore } from '../../store/signInStore';

export function PhoneSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const hasSupportNumber = useSupportNumber() !== null;
  const { draft, savedPhone } = useSignInStore();
  const { control, handleSubmit } = useForm({
    defaultValues: draft ?? { phone: savedPhone ?? '', role: 'customer', shouldSavePhone: true },
  });
  const signIn = useMutation({ mutationFn: signInWithPhone });
  const submitForm = handleSubmit((values) => {
    // The keyboard's key stays enabled, and a second sign-in would revoke the first one's token.
    if (!signIn.isPending) signIn.mutate(values);
  });

  return (
    <BrandScreen
      tagline={t('auth:signIn.tagline')}
      footer={
        <Button label={t('auth:signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      }
      links={
        hasSupportNumber && (
          <TextButton
            label={t('auth:signIn.support')}
            color={colors.white}
            onPress={() => navigation.navigate('Support')}
          />
        )
      }
    >
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <PhoneField control={control} onSubmitEditing={submitForm} />
      <Controller
        control={control}
        name="shouldSavePhone"
        render={({ field }) => (
          <SwitchRow
            label={t('auth:signIn.savePhone')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </BrandScreen>
  );
}

import { useForm } from 'react-hook-form';
import { useCurrentUser } from '../store/sessionStore';
import { createProfileUpdate } from '../utils/profile';

/**
 * The form behind ProfileFields, filled from the current user.
 *
 * @param {(update: import('../api/schema').ProfileUpdate) => void} onSubmit
 */
export function useProfileForm(onSubmit) {
  const user = useCurrentUser();
  const hasPlate = user?.role === 'driver';
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      name: user?.name ?? '',
      ...(hasPlate && { plate: user.driverProfile.plate ?? '' }),
    },
  });
  return {
    control,
    setFocus,
    hasPlate,
    isDirty: formState.isDirty,
    submitForm: handleSubmit(({ name, plate }) =>
      onSubmit(createProfileUpdate(hasPlate ? { name, plate } : { name })),
    ),
  };
}

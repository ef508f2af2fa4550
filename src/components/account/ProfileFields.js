import { useTranslation } from 'react-i18next';
import constraints from '../../api/constraints.json';
import { LETTER_OR_DIGIT_PATTERN } from '../../utils/names';
import { FormTextField } from '../ui/TextField';

/** @param {{ form: ReturnType<typeof import('../../hooks/useProfileForm').useProfileForm> }} props */
export function ProfileFields({ form: { control, hasPlate, setFocus, submitForm } }) {
  const { t } = useTranslation();

  function getFieldProps(name) {
    const { maxLength } = constraints.ProfileUpdate[name];
    return {
      control,
      name,
      label: t(`account:profile.${name}.label`),
      rules: {
        maxLength: { value: maxLength, message: t('account:profile.tooLong', { maxLength }) },
        validate: (text) =>
          LETTER_OR_DIGIT_PATTERN.test(text) || t(`account:profile.${name}.required`),
      },
    };
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('name')}
        placeholder={
          hasPlate
            ? t('account:profile.name.driverPlaceholder')
            : t('account:profile.name.placeholder')
        }
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint={hasPlate ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={hasPlate ? () => setFocus('plate') : submitForm}
      />
      {hasPlate && (
        <FormTextField
          {...getFieldProps('plate')}
          placeholder={t('account:profile.plate.placeholder')}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      )}
    </>
  );
}

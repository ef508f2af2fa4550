import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import constraints from '../../api/constraints.json';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { ModalSheet } from '../ui/ModalSheet';
import { SecondaryText } from '../ui/Text';
import { TextField } from '../ui/TextField';

const COMMON_REASONS_BY_KIND = {
  reject: ['unclearId', 'unclearSelfie', 'nameMismatch', 'expiredId'],
  withdraw: ['expiredId', 'plateMismatch', 'complaints'],
  block: ['fakeOrders', 'abuse', 'complaints'],
  cancelTrip: ['driverUnreachable', 'customerRequest', 'breakdown'],
};

/** A common reason fills the text field, where it can be edited or replaced. */
function ReasonFields({ kind, control }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'reason',
    rules: { validate: (text) => text.trim() !== '' || t('admin:reason.required') },
  });
  const commonReasons = COMMON_REASONS_BY_KIND[kind].map((key) => t(`admin:reason.common.${key}`));

  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={error?.message}
        label={t('admin:reason.label')}
        placeholder={t('admin:reason.placeholder')}
        maxLength={constraints.ReasonRequest.reason.maxLength}
        enterKeyHint="done"
      />
      <ChoiceGroup
        label={t('admin:reason.commonLabel')}
        options={commonReasons.map((reason) => ({ value: reason, label: reason }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/**
 * Renders `children(openPrompt)`, and a sheet that runs `command` with a reason. The reason
 * survives a failed request and a closed sheet.
 *
 * @param {{ kind: 'reject' | 'withdraw' | 'block' | 'cancelTrip' }} props
 */
export function ReasonPrompt({ kind, command, onSuccess, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const closePrompt = () => setIsOpen(false);

  function handleSuccess() {
    closePrompt();
    onSuccess?.();
  }

  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <ModalSheet
          title={t(`admin:reason.titles.${kind}`)}
          onClose={closePrompt}
          footer={
            <View className="flex-row gap-2">
              <Button
                label={t(`admin:reason.confirmLabels.${kind}`)}
                variant="danger"
                isLoading={command.isPending}
                onPress={handleSubmit(({ reason }) =>
                  command.run(reason, { onSuccess: handleSuccess }),
                )}
                className="flex-1"
              />
              <Button label={t('common:back')} variant="outline" onPress={closePrompt} />
            </View>
          }
        >
          <SecondaryText size={14} align="center" className="-mt-2">
            {t(`admin:reason.messages.${kind}`)}
          </SecondaryText>
          <ReasonFields kind={kind} control={control} />
        </ModalSheet>
      )}
    </>
  );
}

import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { resolveConfirmation, useConfirmationStore } from '../../store/confirmationStore';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { ModalSheet } from './ModalSheet';
import { SecondaryText } from './Text';

const confirmRequest = () => resolveConfirmation(true);
const cancelRequest = () => resolveConfirmation(false);

/** Shows the sheet of `requestConfirmation`. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, icon = Info, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <ModalSheet
      title={title}
      illustration={
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={64} />
      }
      onClose={cancelRequest}
      footer={
        confirmLabel ? (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirmRequest}
            />
            <Button
              label={cancelLabel ?? t('common:back')}
              variant="outline"
              onPress={cancelRequest}
            />
          </>
        ) : (
          <Button label={t('common:close')} onPress={cancelRequest} />
        )
      }
    >
      {Boolean(message) && (
        <SecondaryText selectable size={16} align="center" className="-mt-2">
          {message}
        </SecondaryText>
      )}
    </ModalSheet>
  );
}

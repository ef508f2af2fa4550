import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import constraints from '../../api/constraints.json';
import { colors } from '../../constants/tokens';
import { setLoadNote, useOrderDraftStore } from '../../store/orderDraftStore';
import { SecondaryText } from '../ui/Text';
import { TextField } from '../ui/TextField';

const { maxLength } = constraints.TripRequest.loadNote;

export function LoadNoteField() {
  const { t } = useTranslation();
  const loadNote = useOrderDraftStore((draft) => draft.loadNote);
  return (
    <TextField
      label={t('customer:fare.loadNote')}
      isLabelHidden
      placeholder={t('customer:fare.loadNote')}
      value={loadNote}
      onChangeText={setLoadNote}
      maxLength={maxLength}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      inputClassName="max-h-36 pb-3.5 pt-4 text-right font-regular text-14"
      leading={<Package size={20} color={colors.foreground.secondary} />}
      trailing={<SecondaryText size={12}>{`${loadNote.length}/${maxLength}`}</SecondaryText>}
    />
  );
}

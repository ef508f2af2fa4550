import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import constraints from '../../api/constraints.json';
import { colors } from '../../constants/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      isPill
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={constraints.SearchQuery.maxLength}
      enterKeyHint="search"
      autoCorrect={false}
      leading={<Search size={20} color={colors.primary.DEFAULT} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common:clear')}
            variant="plain"
            onPress={() => onChangeText('')}
            className="-me-3"
          />
        )
      }
      {...fieldProps}
    />
  );
}

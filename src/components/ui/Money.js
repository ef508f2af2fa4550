import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/tokens';
import { formatNumber } from '../../utils/formatters';
import { Text } from './Text';

const CURRENCY_SIZE_BY_AMOUNT_SIZE = { 16: 13, 18: 13, 22: 14, 26: 16, 36: 20, 56: 26 };

export function Money({ amount, size = 22, color = colors.primary.DEFAULT }) {
  const { t } = useTranslation();
  return (
    <Text size={size} weight="bold" color={color} className="shrink-0">
      {formatNumber(amount)}
      <Text size={CURRENCY_SIZE_BY_AMOUNT_SIZE[size]} weight="bold" color={color}>
        {` ${t('common:currency')}`}
      </Text>
    </Text>
  );
}

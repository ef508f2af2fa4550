import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import constraints from '../../api/constraints.json';
import { Card } from '../ui/Card';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { FormTextField } from '../ui/TextField';
import { PeriodFields } from './PeriodFields';

const AUDIENCES = ['customer', 'driver'];

function PromotionTextField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`admin:promotionEditor.labels.${name}`)}
      placeholder={t(`admin:promotionEditor.placeholders.${name}`)}
      rules={{
        validate: (text) => text.trim() !== '' || t(`admin:promotionEditor.required.${name}`),
      }}
      maxLength={constraints.PromotionRequest[name].maxLength}
      {...fieldProps}
    />
  );
}

export function PromotionFields({ control }) {
  const { t } = useTranslation();
  const audienceOptions = AUDIENCES.map((value) => ({
    value,
    label: t(`admin:promotions.audiences.${value}`),
  }));
  return (
    <>
      <Card>
        <PromotionTextField control={control} name="title" />
        <PromotionTextField
          control={control}
          name="body"
          multiline
          inputClassName="min-h-26 text-right font-semibold text-16"
          textAlignVertical="top"
        />
      </Card>
      <Card title={t('admin:promotionEditor.audienceAndPeriod')}>
        <Controller
          control={control}
          name="audience"
          render={({ field: { value, onChange } }) => (
            <ChoiceGroup
              label={t('admin:promotionEditor.audience')}
              options={audienceOptions}
              value={value}
              onChange={onChange}
              isHorizontal
            />
          )}
        />
        <PeriodFields control={control} />
      </Card>
    </>
  );
}

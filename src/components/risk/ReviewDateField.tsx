import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetNow } from '../../hooks/useNow';
import { getNextReviewDate } from '../../utils/risk';
import { ChoiceGroup } from '../form/ChoiceGroup';
import { DateTimeInput } from '../form/DateTimeInput';
import { type BoundFieldProps, Field } from '../form/Field';

const REVIEW_INTERVAL_MONTHS = [3, 6, 12];

export function ReviewDateField<Values extends FieldValues>(
  props: Omit<BoundFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const { field, fieldState } = useController(props);
  const inputProps = { label: t('risk.review.date'), value: field.value, onChange: field.onChange };
  const choices = REVIEW_INTERVAL_MONTHS.map(count => ({
    value: getNextReviewDate(getNow(), count),
    label: t('risk.review.inMonths', { count }),
  }));
  return (
    <Field ref={field.ref} label={inputProps.label} error={fieldState.error?.message}>
      <DateTimeInput mode="date" hasError={fieldState.invalid} {...inputProps} />
      <ChoiceGroup choices={choices} {...inputProps} />
    </Field>
  );
}

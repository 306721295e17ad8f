import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetNow } from '../../hooks/useNow';
import { getNextReviewDate } from '../../utils/risk';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { DateTimeInput } from '../form/DateTimeInput';
import { type BoundFieldProps, Field } from '../form/Field';

const REVIEW_INTERVAL_MONTHS = [3, 6, 12];

export function ReviewDateField<Values extends FieldValues>(
  props: Omit<BoundFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const { field, fieldState } = useController(props);
  const label = t('risk.review.date');

  function renderInterval(monthCount: number) {
    const reviewOn = getNextReviewDate(getNow(), monthCount);
    return (
      <Chip
        key={monthCount}
        label={t('risk.review.inMonths', { count: monthCount })}
        isSelected={field.value === reviewOn}
        onPress={() => field.onChange(reviewOn)}
      />
    );
  }

  return (
    <View className="gap-2.5">
      <Field ref={field.ref} label={label} error={fieldState.error?.message}>
        <DateTimeInput
          mode="date"
          label={label}
          value={field.value}
          hasError={fieldState.invalid}
          onChange={field.onChange}
        />
      </Field>
      <ChipBar>{REVIEW_INTERVAL_MONTHS.map(renderInterval)}</ChipBar>
    </View>
  );
}

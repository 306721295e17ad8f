import { type FieldPath, type FieldValues, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarMonths } from '../../utils/expiry';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { DateTimeField } from '../form/DateTimeField';
import type { BoundFieldProps } from '../form/Field';

const USUAL_MONTH_COUNTS = [6, 12, 24, 36, 60];

interface ExpiryFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  /** The date field from which a validity period is counted. */
  startName: FieldPath<Values>;
}

/** A date field with the usual validity periods as one-tap choices. */
export function ExpiryField<Values extends FieldValues>({
  startName,
  ...props
}: ExpiryFieldProps<Values>) {
  const { control, name } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const startsOn: string = useWatch({ control, name: startName });

  function renderPeriod(monthCount: number) {
    const expiresOn = addCalendarMonths(startsOn, monthCount);
    const label =
      monthCount < 12
        ? t('documents.expiry.months', { count: monthCount })
        : t('documents.expiry.years', { count: monthCount / 12 });
    return (
      <Chip
        key={monthCount}
        label={label}
        isSelected={field.value === expiresOn}
        onPress={() => field.onChange(expiresOn)}
      />
    );
  }

  return (
    <View className="gap-2.5">
      <DateTimeField
        {...props}
        mode="date"
        label={t('documents.expiry.date')}
        placeholder={props.isOptional ? t('documents.expiry.none') : undefined}
      />
      <ChipBar>{USUAL_MONTH_COUNTS.map(renderPeriod)}</ChipBar>
      {field.value ? (
        <AppText variant="caption" color="foreground-muted">
          {t('documents.expiry.reminderHint')}
        </AppText>
      ) : null}
    </View>
  );
}

import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { toggleItem } from '../../utils/collections';
import { Button } from '../common/Button';
import { OptionList } from '../common/OptionList';
import { Sheet } from '../common/Sheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { SelectFieldProps } from './SelectField';

const MAX_NAMED_OPTION_COUNT = 3;

/** The field's value is an array of option values. */
export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder,
  ...labelProps
}: SelectFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useSheet();
  const values: unknown[] = field.value;
  const selectedLabels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const countText = t('common.selectedCount', { count: selectedLabels.length });
  const isAllSelected = selectedLabels.length === options.length;

  return (
    <Field ref={field.ref} error={fieldState.error?.message} {...labelProps}>
      <PickerButton
        label={labelProps.label}
        valueText={
          selectedLabels.length > MAX_NAMED_OPTION_COUNT ? countText : selectedLabels.join(', ')
        }
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={labelProps.label}
        subtitle={countText}
        isScrollable={false}
        footer={
          <View className="-mx-4 flex-row gap-2 border-t border-border px-4 pt-3">
            <Button
              variant="secondary"
              className="flex-1"
              label={t(isAllSelected ? 'common.actions.selectNone' : 'common.actions.selectAll')}
              onPress={() =>
                field.onChange(isAllSelected ? [] : options.map(option => option.value))
              }
            />
            <Button className="flex-1" label={t('common.actions.done')} onPress={sheet.close} />
          </View>
        }
      >
        <OptionList
          role="checkbox"
          options={options}
          selectedValues={values}
          onPress={value => field.onChange(toggleItem(values, value))}
        />
      </Sheet>
    </Field>
  );
}

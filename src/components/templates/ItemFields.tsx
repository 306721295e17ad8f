import { useEffect, useState } from 'react';
import { useFormState, type UseFormTrigger, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TextLink } from '../common/TextLink';
import { TextField } from '../form/TextField';
import { ItemKindField } from './ItemKindField';
import { ItemOptionFields } from './ItemOptionFields';
import { RemoveItemButton } from './RemoveItemButton';
import type { TemplateControl, TemplateValues } from './templateFormSchema';

/** A limit can be negative, and the decimal keypad has no minus sign. */
const LIMIT_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface ItemFieldsProps {
  control: TemplateControl;
  trigger: UseFormTrigger<TemplateValues>;
  index: number;
  autoFocus: boolean;
  /** Omitted for the only item of a checklist. */
  onRemove?(): void;
}

/** The expanded editor of the checklist item at `index`. */
export function ItemFields({ control, trigger, index, autoFocus, onRemove }: ItemFieldsProps) {
  const { t } = useTranslation();
  const item = useWatch({ control, name: `items.${index}` });
  const { errors } = useFormState({ control, name: `items.${index}.max` });
  const hasMaxError = errors.items?.[index]?.max !== undefined;
  const [areOptionsVisible, setAreOptionsVisible] = useState(
    item.unit !== '' || item.guidance !== '' || item.allowNotApplicable || !item.expectedValue,
  );

  // The order error is shown on the maximum, but changing the minimum can also correct it.
  useEffect(() => {
    if (hasMaxError) {
      trigger(`items.${index}.max`);
    }
  }, [trigger, index, hasMaxError, item.min]);

  return (
    <View className="gap-3 p-4 pb-1">
      <TextField
        control={control}
        name={`items.${index}.label`}
        label={t('templates.items.label', { number: index + 1 })}
        placeholder={t('templates.items.labelPlaceholder')}
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
      <ItemKindField control={control} index={index} />
      {item.kind === 'number' && (
        <View className="flex-row gap-2">
          {(['min', 'max'] as const).map(limitName => (
            <View key={limitName} className="flex-1">
              <TextField
                control={control}
                name={`items.${index}.${limitName}`}
                label={t(`templates.items.${limitName}`)}
                placeholder={t('templates.items.noLimit')}
                keyboardType={LIMIT_KEYBOARD_TYPE}
                enterKeyHint={limitName === 'min' ? 'next' : 'done'}
              />
            </View>
          ))}
        </View>
      )}
      {areOptionsVisible && <ItemOptionFields control={control} index={index} kind={item.kind} />}
      <View className="-mr-3 -mt-2 min-h-2 flex-row flex-wrap items-center">
        <View className="grow items-start py-3">
          {!areOptionsVisible && (
            <TextLink
              label={t('templates.items.options')}
              onPress={() => setAreOptionsVisible(true)}
            />
          )}
        </View>
        {onRemove && <RemoveItemButton item={item} index={index} onRemove={onRemove} />}
      </View>
    </View>
  );
}

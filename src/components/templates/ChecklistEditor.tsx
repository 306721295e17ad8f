import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ItemFields, type ItemFieldsProps } from './ItemFields';
import { ItemRow } from './ItemRow';
import { ReorderRow } from './ReorderRow';
import { MAX_ITEM_COUNT, toCheckItem } from './templateFormSchema';
import { createBlankItem } from './templateValues';

/** Shows each item as a row that expands into its fields. Blank and invalid items stay expanded. */
export function ChecklistEditor({
  control,
  trigger,
}: Pick<ItemFieldsProps, 'control' | 'trigger'>) {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'items' });
  const itemValues = useWatch({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const [isReordering, setIsReordering] = useState(false);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const rows = fields.map(field => ({
    key: field.id,
    item: toCheckItem(itemValues.find(values => values.itemId === field.itemId) ?? field),
  }));
  const collapsedInvalidIds = rows
    .filter(({ item }, index) => item.label === '' || errors.items?.[index])
    .map(({ item }) => item.id)
    .filter(id => !expandedIds.includes(id));
  if (collapsedInvalidIds.length > 0) {
    // Stored, not derived, so that an item does not collapse on the keystroke that corrects it.
    setExpandedIds([...expandedIds, ...collapsedInvalidIds]);
  }

  function addItem() {
    const values = createBlankItem();
    append(values, { shouldFocus: false });
    setExpandedIds([values.itemId]);
    setIsReordering(false);
  }

  function renderRow({ key, item }: (typeof rows)[number], index: number) {
    if (isReordering && rows.length > 1 && !errors.items?.[index]) {
      const label = item.label || t('templates.items.label', { number: index + 1 });
      return (
        <ReorderRow key={key} label={label} index={index} itemCount={rows.length} onMove={move} />
      );
    }
    if (expandedIds.includes(item.id)) {
      return (
        <ItemFields
          key={key}
          control={control}
          index={index}
          trigger={trigger}
          autoFocus={index > 0 && item.label === ''}
          onRemove={rows.length > 1 ? () => remove(index) : undefined}
        />
      );
    }
    return (
      <ItemRow
        key={key}
        item={item}
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={() => setExpandedIds([item.id])}
      />
    );
  }

  const reorderAction = {
    label: t(isReordering ? 'common.actions.done' : 'templates.items.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <View className="gap-3">
      <SectionHeading
        title={t('templates.items.heading')}
        action={rows.length > 1 ? reorderAction : undefined}
      />
      <RowGroup>{rows.map(renderRow)}</RowGroup>
      {rows.length < MAX_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('templates.items.add')}
          onPress={addItem}
        />
      )}
    </View>
  );
}

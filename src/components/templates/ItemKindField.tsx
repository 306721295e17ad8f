import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ChoiceButton } from '../form/ChoiceButton';
import { ITEM_KIND_ICONS } from './ItemRow';
import { ITEM_KINDS, type TemplateControl } from './templateFormSchema';

/** The four answer types in one row, or two rows where the screen is compact. */
export function ItemKindField({ control, index }: { control: TemplateControl; index: number }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { field } = useController({ control, name: `items.${index}.kind` });
  return (
    <View
      role="radiogroup"
      aria-label={t('templates.items.kind')}
      className="flex-row flex-wrap gap-2"
    >
      {ITEM_KINDS.map(kind => (
        <View key={kind} className={isCompact ? 'grow basis-2/5 flex-row' : 'flex-1 flex-row'}>
          <ChoiceButton
            isTile={!isCompact}
            choice={{
              value: kind,
              label: t(`templates.items.kinds.${kind}`),
              icon: ITEM_KIND_ICONS[kind],
            }}
            isSelected={field.value === kind}
            onPress={() => field.onChange(kind)}
          />
        </View>
      ))}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { ItemValues } from './templateFormSchema';
import { hasItemText } from './templateValues';

interface RemoveItemButtonProps {
  item: ItemValues;
  index: number;
  onRemove(): void;
}

/** Asks for confirmation unless every text field of `item` is empty. */
export function RemoveItemButton({ item, index, onRemove }: RemoveItemButtonProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('templates.items.remove')}
        accessibilityLabel={t('templates.items.removeNumbered', { number: index + 1 })}
        onPress={hasItemText(item) ? sheet.open : onRemove}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('templates.items.removeTitle', { number: index + 1 })}
        message={t('templates.items.removeMessage')}
        confirmLabel={t('templates.items.removeConfirm')}
        needsConnection={false}
        onConfirmed={onRemove}
      />
    </>
  );
}

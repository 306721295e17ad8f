import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import { IconButton } from './IconButton';

/** A header's overflow button with its sheet. Renders nothing if there is no action. */
export function ActionMenu({ title, actions }: Omit<ActionSheetProps, 'sheet'>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.actions.more')} onPress={sheet.open} />
      <ActionSheet sheet={sheet} title={title} actions={actions} />
    </>
  );
}

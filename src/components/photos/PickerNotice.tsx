import { useTranslation } from 'react-i18next';
import type { FilePicker } from '../../hooks/useFilePicker';
import { Notice } from '../common/Notice';
import { FieldError } from '../form/FieldError';

/** Explains a denied permission, or why the picker's file was refused. */
export function PickerNotice({ picker }: { picker: FilePicker }) {
  const { t } = useTranslation();
  if (!picker.deniedSource) {
    return <FieldError message={picker.errorMessage} />;
  }
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={t(`photos.sources.${picker.deniedSource}.deniedTitle`)}
      message={t(`photos.sources.${picker.deniedSource}.deniedMessage`)}
      action={{ label: t('common.actions.openSettings'), onPress: picker.openSettings }}
    />
  );
}

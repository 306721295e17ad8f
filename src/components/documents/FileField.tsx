import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFilePicker } from '../../hooks/useFilePicker';
import type { StagedFile } from '../../sync/stagedFiles';
import { describeFile, isPdf } from '../../utils/files';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { type BoundFieldProps, Field } from '../form/Field';
import { PickerNotice } from '../photos/PickerNotice';
import { FileSourceButtons } from './FileSourceButtons';
import { FileTile } from './FileTile';

interface FileFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  onPicked?(file: StagedFile): void;
}

/** Its value is a StagedFile, whose `name` may also be a server file id, or null. */
export function FileField<Values extends FieldValues>({
  control,
  name,
  onPicked,
  ...labelProps
}: FileFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const file: StagedFile | null = field.value;
  const picker = useFilePicker({ onPicked: files => files.forEach(selectFile) });
  // The reason that a file was refused replaces the prompt to choose one.
  const error = picker.errorMessage ? undefined : fieldState.error?.message;

  function selectFile(pickedFile: StagedFile) {
    field.onChange(pickedFile);
    onPicked?.(pickedFile);
  }

  return (
    <Field ref={field.ref} error={error} {...labelProps}>
      {file ? (
        <Card isAlert={fieldState.invalid}>
          <View className="-mr-3">
            <ListRow
              // Photo pickers generate meaningless names.
              title={(isPdf(file.mimeType) && file.originalName) || t('documents.file.attached')}
              subtitle={describeFile(file)}
              leading={<FileTile fileId={file.name} mimeType={file.mimeType} />}
              trailing={
                <IconButton
                  icon="close-circle"
                  color="foreground-muted"
                  label={t('documents.file.remove')}
                  onPress={() => field.onChange(null)}
                />
              }
            />
          </View>
        </Card>
      ) : (
        <FileSourceButtons picker={picker} />
      )}
      <PickerNotice picker={picker} />
    </Field>
  );
}

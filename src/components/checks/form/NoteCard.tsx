import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { TextField } from '../../form/TextField';
import { PhotoField } from '../../photos/PhotoField';
import type { CheckControl } from './checkValues';

interface NoteCardProps {
  control: CheckControl;
  isInitiallyOpen: boolean;
}

/** The note and photos of the whole check, folded until they are needed. */
export function NoteCard({ control, isInitiallyOpen }: NoteCardProps) {
  const { t } = useTranslation();
  const [note, photoIds] = useWatch({ control, name: ['note', 'photoIds'] });
  const { errors } = useFormState({ control, name: 'photoIds' });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen || note !== '' || photoIds.length > 0);
  if (!isOpen && !errors.photoIds) {
    return (
      <Button
        variant="text"
        icon="camera-plus-outline"
        label={t('checks.form.addNote')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card className="gap-4 p-4">
      <TextField control={control} name="note" label={t('checks.form.note')} isOptional multiline />
      <PhotoField control={control} name="photoIds" label={t('checks.form.photos')} isOptional />
    </Card>
  );
}

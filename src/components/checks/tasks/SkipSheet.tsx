import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SheetController } from '../../../hooks/useSheet';
import { useZodForm } from '../../../hooks/useZodForm';
import { t as translate } from '../../../i18n';
import { showSuccessToast } from '../../../utils/toast';
import { createRequiredTextSchema } from '../../../utils/validation';
import { IconTile } from '../../common/IconTile';
import { Sheet } from '../../common/Sheet';
import { SubmitButton } from '../../form/SubmitButton';
import { SuggestionChips } from '../../form/SuggestionChips';
import { TextField } from '../../form/TextField';

const MAX_REASON_LENGTH = 500;
const PRESET_KEYS = ['notInUse', 'noAccess', 'weather'] as const;

const schema = z.object({
  reason: createRequiredTextSchema(translate('tasks.skip.reasonMissing'), MAX_REASON_LENGTH),
});

interface SkipSheetProps {
  sheet: SheetController;
  title: string;
  /** Resolves with the number of tasks skipped. */
  onSkip(reason: string): Promise<number>;
  /** Runs once the sheet has gone. */
  onSkipped?(): void;
}

export function SkipSheet({ sheet, title, onSkip, onSkipped }: SkipSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm({
    schema,
    defaultValues: { reason: '' },
    canSubmitOffline: true,
    async onSubmit(values) {
      const count = await onSkip(values.reason);
      sheet.closeThen(() => {
        showSuccessToast(t('tasks.skip.done', { count }));
        onSkipped?.();
      });
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <Sheet
      sheet={sheet}
      title={title}
      subtitle={t('tasks.skip.warning')}
      leading={<IconTile icon="debug-step-over" tone="warning" />}
      footer={<SubmitButton form={form} label={t('tasks.skip.submit')} />}
    >
      <SuggestionChips
        suggestions={PRESET_KEYS.map(key => t(`tasks.skip.presets.${key}`))}
        value={reason}
        onSelect={preset => form.setValue('reason', preset, { shouldValidate: true })}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('tasks.skip.reason')}
        placeholder={t('tasks.skip.reasonPlaceholder')}
        multiline
      />
    </Sheet>
  );
}

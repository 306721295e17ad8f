import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { DateTimeField } from '../form/DateTimeField';
import { MoreOptions } from '../form/MoreOptions';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { AssigneeField } from '../team/AssigneeField';
import { AssetsField } from './AssetsField';
import { OtherDueTimesField } from './OtherDueTimesField';
import type { TemplateControl } from './templateFormSchema';

const VALIDATED_FIELD_NAMES = [
  'assetIds',
  'recurrenceInterval',
  'startsOn',
  'defaultAssigneeId',
] as const;

interface TemplateOptionsProps {
  control: TemplateControl;
  parkId: string;
  assets: Asset[];
  isInitiallyExpanded: boolean;
}

/** The settings that have a default, in a card that expands on request or to show an error. */
export function TemplateOptions({
  control,
  parkId,
  assets,
  isInitiallyExpanded,
}: TemplateOptionsProps) {
  const { t } = useTranslation();
  const [recurrence, interval] = useWatch({ control, name: ['recurrence', 'recurrenceInterval'] });
  const { errors } = useFormState({ control, name: VALIDATED_FIELD_NAMES });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded && VALIDATED_FIELD_NAMES.some(name => errors[name])) {
    setIsExpanded(true);
  }

  return (
    <MoreOptions
      hint={t('templates.editor.moreOptionsHint')}
      isExpanded={isExpanded}
      onToggle={setIsExpanded}
    >
      <AssetsField control={control} name="assetIds" assets={assets} />
      {recurrence !== 'on_demand' && (
        <>
          <OtherDueTimesField control={control} />
          <TextField
            control={control}
            name="recurrenceInterval"
            label={t('templates.editor.interval')}
            inputMode="numeric"
            selectTextOnFocus
            trailing={
              <AppText color="foreground-muted" className="pr-4">
                {t(`templates.editor.intervalUnits.${recurrence}`, { count: Number(interval) })}
              </AppText>
            }
          />
          <DateTimeField
            control={control}
            name="startsOn"
            mode="date"
            label={t('templates.editor.startsOn')}
            hint={t('templates.editor.startsOnHint')}
          />
          <AssigneeField
            control={control}
            name="defaultAssigneeId"
            parkId={parkId}
            label={t('templates.editor.assignee')}
          />
          <SwitchField
            control={control}
            name="runsDuringClosedPeriod"
            label={t('templates.editor.runsDuringClosedPeriod')}
            hint={t('templates.editor.runsDuringClosedPeriodHint')}
          />
        </>
      )}
    </MoreOptions>
  );
}

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDefaultParkId } from '../../hooks/useDefaultParkId';
import { useFieldChange } from '../../hooks/useFieldChange';
import { usePark } from '../../hooks/useMembership';
import { useZodForm } from '../../hooks/useZodForm';
import { getPresetRange } from '../../utils/reportPeriods';
import { createReportSchema, type ReportScope, type ReportSelection } from './reportForm';

/** The report form. Submitting it opens the preview. */
export function useReportForm(initialScope: Partial<ReportScope>, today: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm({
    schema: createReportSchema(today),
    defaultValues: {
      parkId: useDefaultParkId(initialScope.parkId),
      period: 'month',
      ...getPresetRange('month', today),
      moduleKey: initialScope.moduleKey ?? null,
      assetId: initialScope.assetId ?? null,
    },
    onSubmit: (scope): void => navigation.navigate('ReportPreview', toSelection(scope)),
  });
  const { control, setValue } = form;
  const [parkId, moduleKey, assetId] = useWatch({
    control,
    name: ['parkId', 'moduleKey', 'assetId'],
  });
  const park = usePark(parkId);
  const asset = useApiQuery(api.endpoints.getAsset, assetId ? { id: assetId } : skipToken).data;

  useFieldChange(form, ['parkId', 'moduleKey'], () => setValue('assetId', null));

  function toSelection(scope: ReportScope): ReportSelection {
    const areaName = scope.moduleKey ? t(`moduleNames.${scope.moduleKey}`) : park?.name;
    return { scope, subject: asset?.name ?? areaName ?? '' };
  }

  return { form, park, moduleKey: moduleKey ?? undefined, toSelection };
}

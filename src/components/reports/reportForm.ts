import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { GetComplianceReportApiArg } from '../../api/generatedApi';
import { t } from '../../i18n';
import { MODULE_KEYS } from '../../utils/modules';
import { getPresetRange, REPORT_PERIODS } from '../../utils/reportPeriods';

export type ReportScope = GetComplianceReportApiArg;

export type ReportSelection = {
  scope: ReportScope;
  /** The name of the asset, module or park that `scope` covers. */
  subject: string;
};

export function createReportSchema(today: string) {
  return z
    .object({
      parkId: z.string().min(1, t('common.validation.park')),
      period: z.enum(REPORT_PERIODS),
      startsOn: z.string(),
      endsOn: z.string(),
      moduleKey: z.enum(MODULE_KEYS).nullable(),
      assetId: z.string().nullable(),
    })
    .refine(({ period, startsOn, endsOn }) => period !== 'custom' || startsOn <= endsOn, {
      path: ['endsOn'],
      message: t('reports.validation.order'),
    })
    .refine(({ period, endsOn }) => period !== 'custom' || endsOn <= today, {
      path: ['endsOn'],
      message: t('reports.validation.future'),
    })
    .transform(({ parkId, period, moduleKey, assetId, ...customRange }): ReportScope => ({
      parkId,
      ...(period === 'custom' ? customRange : getPresetRange(period, today)),
      moduleKey: moduleKey ?? undefined,
      assetId: assetId ?? undefined,
    }));
}

export type ReportFormControl = Control<
  z.input<ReturnType<typeof createReportSchema>>,
  unknown,
  ReportScope
>;

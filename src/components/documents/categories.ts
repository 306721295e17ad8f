import type { DocumentCategory, ModuleKey } from '../../api/generatedApi';
import type { IconName } from '../common/Icon';

export const DOCUMENT_CATEGORIES: DocumentCategory[] = [
  'certificate',
  'risk_assessment',
  'coshh_data_sheet',
  'policy',
  'other',
];

export const CATEGORY_ICONS: Record<DocumentCategory, IconName> = {
  certificate: 'certificate-outline',
  risk_assessment: 'file-alert-outline',
  coshh_data_sheet: 'flask-outline',
  policy: 'file-document-outline',
  other: 'file-outline',
};

const MODULE_CATEGORIES: Partial<Record<ModuleKey, DocumentCategory>> = {
  coshh: 'coshh_data_sheet',
  risk: 'risk_assessment',
};

export function getUsualCategory(moduleKey: ModuleKey | undefined): DocumentCategory {
  return (moduleKey && MODULE_CATEGORIES[moduleKey]) ?? 'certificate';
}

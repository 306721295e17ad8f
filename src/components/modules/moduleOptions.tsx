import type { ModuleKey } from '../../api/generatedApi';
import { t } from '../../i18n';
import type { Option } from '../common/OptionRow';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

export function toModuleOption(moduleKey: ModuleKey, illustrationSize: number): Option<ModuleKey> {
  return {
    value: moduleKey,
    label: t(`moduleNames.${moduleKey}`),
    leading: <ModuleIllustration moduleKey={moduleKey} size={illustrationSize} />,
  };
}

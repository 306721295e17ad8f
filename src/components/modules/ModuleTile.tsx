import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { ModuleCounts } from '../../utils/taskCounts';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { MAX_TILE_FONT_SCALE, ModuleStatus } from './ModuleStatus';

interface ModuleTileProps {
  summary: ModuleCounts;
  isEnabled: boolean;
  onPress(): void;
}

export function ModuleTile({ summary, isEnabled, onPress }: ModuleTileProps) {
  const { t } = useTranslation();
  return (
    <Card isAlert={summary.overdueCount > 0} className="grow">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-[132px] grow items-center gap-1 px-0.5 py-2.5 active:bg-surface-muted"
      >
        <ModuleIllustration moduleKey={summary.key} size={58} />
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          className="max-w-full text-center"
        >
          {t(`moduleNames.${summary.key}`)}
        </AppText>
        <ModuleStatus summary={summary} />
        {!isEnabled && <Badge label={t('modules.status.switchedOff')} />}
      </Pressable>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasOpenTasks, type ModuleCounts } from '../../utils/taskCounts';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { InlineIcon } from '../common/InlineIcon';

export const MAX_TILE_FONT_SCALE = 1.6;

/** A tile's overdue and due-today counts, or the state of its schedule if it has neither. */
export function ModuleStatus({ summary }: { summary: ModuleCounts }) {
  const { t } = useTranslation();
  const { overdueCount, dueTodayCount, schedule } = summary;

  if (!hasOpenTasks(summary)) {
    const isUpToDate = schedule === 'recurring';
    return (
      <View className="max-w-full flex-row items-center gap-1">
        {isUpToDate && <InlineIcon name="check" size={14} color="success" />}
        <AppText
          variant="badge"
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          color={isUpToDate ? 'success' : 'foreground-muted'}
          className="shrink text-center"
        >
          {t(`modules.status.${schedule}`)}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {overdueCount > 0 && (
        <Badge tone="danger" label={t('modules.status.overdue', { count: overdueCount })} />
      )}
      {dueTodayCount > 0 && (
        <AppText
          variant="badge"
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          color="primary"
          className="text-center"
        >
          {t('modules.status.dueToday', { count: dueTodayCount })}
        </AppText>
      )}
    </>
  );
}

import { View } from 'react-native';
import type { TaskCounts } from '../../../utils/tasks';
import { AppText } from '../../common/AppText';
import { MAX_HEADER_FONT_SCALE } from '../../common/ScreenHeader';
import { TaskProgressBar } from './TaskProgressBar';
import { formatProgress } from './taskText';

export function TaskProgress({ counts }: { counts: TaskCounts }) {
  return (
    <View className="gap-2">
      <TaskProgressBar counts={counts} />
      <AppText
        variant="caption"
        color="foreground-muted"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {formatProgress(counts)}
      </AppText>
    </View>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckItem } from '../../../api/generatedApi';
import { AppText } from '../../common/AppText';
import { ProgressBar } from '../../common/ProgressBar';
import { MAX_HEADER_FONT_SCALE } from '../../common/ScreenHeader';
import { type CheckControl, toAnswers } from './checkValues';

export function CheckProgress({ control, items }: { control: CheckControl; items: CheckItem[] }) {
  const { t } = useTranslation();
  const answeredCount = useWatch({
    control,
    name: 'answers',
    compute: answers => toAnswers(items, answers).length,
  });
  return (
    <View className="-mt-1.5 flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar fraction={answeredCount / items.length} label={t('checks.progressLabel')} />
      </View>
      <AppText
        variant="caption"
        color="foreground-muted"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {t('checks.progress', { answeredCount, itemCount: items.length })}
      </AppText>
    </View>
  );
}

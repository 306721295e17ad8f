import { RefreshControl } from 'react-native';
import { useColors } from '../theme/colors';
import { useAsyncAction } from './useAsyncAction';

/** Returns the pull-to-refresh element for a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const { run, isBusy } = useAsyncAction(() => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={run}
        tintColor={colors['border-input']}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch } from '../../store/hooks';
import { discardResponses } from '../../store/responseCache';
import { EmptyState } from '../common/EmptyState';

interface CrashViewProps {
  /** True if the app has already recovered from a crash since it was launched. */
  isRepeated: boolean;
  onRecover(): void;
}

export function CrashView({ isRepeated, onRecover }: CrashViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  function recoverApp() {
    // A saved response that cannot be rendered would crash its screen before every refetch.
    if (isRepeated && isOnline) {
      dispatch(discardResponses());
    }
    onRecover();
  }

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center p-4">
      <EmptyState
        illustration="error"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.action'), onPress: recoverApp }}
      />
    </ScrollView>
  );
}

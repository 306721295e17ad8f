import { Component, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';

/** Sits inside the store's provider, so that recovery keeps the session, drafts and outbox. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollView className="bg-background" contentContainerClassName="grow justify-center p-4">
        <EmptyState
          illustration="error"
          title={t('settings.crash.title')}
          message={t('settings.crash.message')}
          action={{
            label: t('settings.crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScrollView>
    );
  }
}

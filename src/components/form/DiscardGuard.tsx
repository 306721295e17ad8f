import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard?(): Promise<unknown> | void;
}

/** Asks before any navigation removes a screen that has unsaved input. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const blockedAction = useRef<NavigationAction>(undefined);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    blockedAction.current = data.action;
    sheet.open();
  });

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      needsConnection={false}
      onConfirm={onDiscard}
      onConfirmed={() => blockedAction.current && navigation.dispatch(blockedAction.current)}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SheetController } from '../../hooks/useSheet';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConnectionNotice } from './ConnectionNotice';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  sheet: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  tone?: 'danger' | 'primary';
  needsConnection?: boolean;
  /** The sheet stays open, with the error, if this rejects. */
  onConfirm?(): Promise<unknown> | void;
  /** Runs after `onConfirm` has succeeded and the sheet has gone: navigate or show a toast here. */
  onConfirmed?(): void;
}

export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'trash-can-outline',
  tone = 'danger',
  needsConnection = true,
  onConfirm,
  onConfirmed,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();
  const confirmation = useAsyncAction(async () => {
    setErrorMessage(undefined);
    await onConfirm?.();
    sheet.closeThen(() => onConfirmed?.());
  }, setErrorMessage);

  function dismissSheet() {
    setErrorMessage(undefined);
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      title={title}
      leading={<IconTile icon={icon} tone={tone} />}
      onDismiss={dismissSheet}
      footer={
        <>
          <Button
            variant={tone}
            label={confirmLabel}
            isBusy={confirmation.isBusy}
            isDisabled={needsConnection && !isOnline}
            onPress={confirmation.run}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={dismissSheet}
          />
        </>
      }
    >
      <AppText color="foreground-muted">{message}</AppText>
      {needsConnection && <ConnectionNotice />}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}

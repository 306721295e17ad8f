import { useTranslation } from 'react-i18next';
import type { SheetController } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import type { JobPrefill } from './jobForm';
import { RaiseJobForm } from './RaiseJobForm';

interface RaiseJobSheetProps {
  sheet: SheetController;
  subtitle: string;
  /** Read each time the sheet opens. */
  prefill: JobPrefill;
  /** Runs once the sheet has gone, whether or not a job was raised. */
  onDone?(): void;
}

/** Offers a job whose fields are filled in from a failed check or an incident. */
export function RaiseJobSheet({ sheet, subtitle, prefill, onDone }: RaiseJobSheetProps) {
  const { t } = useTranslation();
  const dismissSheet = () => sheet.closeThen(() => onDone?.());

  function confirmJob() {
    sheet.closeThen(() => {
      showSuccessToast(t('jobs.form.saved'));
      onDone?.();
    });
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('jobs.raise.title')}
      subtitle={subtitle}
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
      isScrollable={false}
      onDismiss={dismissSheet}
    >
      <RaiseJobForm prefill={prefill} onRaised={confirmJob} onDeclined={dismissSheet} />
    </Sheet>
  );
}

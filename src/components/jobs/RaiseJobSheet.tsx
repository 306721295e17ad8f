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
}

/** Offers a job whose fields are filled in from a failed check or an incident. */
export function RaiseJobSheet({ sheet, subtitle, prefill }: RaiseJobSheetProps) {
  const { t } = useTranslation();
  const confirmJob = () => sheet.closeThen(() => showSuccessToast(t('jobs.form.saved')));

  return (
    <Sheet
      sheet={sheet}
      title={t('jobs.raise.title')}
      subtitle={subtitle}
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
      isScrollable={false}
    >
      <RaiseJobForm prefill={prefill} onRaised={confirmJob} onDeclined={sheet.close} />
    </Sheet>
  );
}

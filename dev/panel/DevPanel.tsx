import { BrandMark } from '../../src/components/illustrations/BrandMark';
import { DeviceSwitches } from './DeviceSwitches';
import { MailInbox } from './MailInbox';
import { PanelSection } from './PanelSection';
import { TestLoginButtons } from './TestLoginButtons';

export function DevPanel({ onSignedIn }: { onSignedIn(): void }) {
  return (
    <div className="space-y-5 p-5 font-regular text-foreground">
      <header className="flex items-center gap-3">
        <span className="grid size-12 place-items-center rounded-control bg-brand">
          <BrandMark size={32} />
        </span>
        <div>
          <h1 className="font-bold text-figure">Pitchwarden</h1>
          <p className="text-caption text-foreground-muted">Dev panel</p>
        </div>
      </header>
      <PanelSection title="Test logins">
        <TestLoginButtons onSignedIn={onSignedIn} />
      </PanelSection>
      <PanelSection title="Mail inbox">
        <MailInbox />
      </PanelSection>
      <PanelSection title="Phone settings">
        <DeviceSwitches />
      </PanelSection>
    </div>
  );
}

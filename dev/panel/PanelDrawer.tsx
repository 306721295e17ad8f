import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { Glyph } from '../components/Glyph';
import { DevPanel } from './DevPanel';
import { subscribeToOpenPanel } from './openPanelEvent';
import { PanelHandle } from './PanelHandle';

/** The dev panel of a narrow window, where it covers the app. */
export function PanelDrawer({ hasHandle }: { hasHandle: boolean }) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => subscribeToOpenPanel(() => setIsOpen(true)), []);

  if (isOpen) {
    return (
      <Modal aria-label="Dev panel" onRequestClose={() => setIsOpen(false)}>
        <div className="relative h-full overflow-y-auto bg-background">
          <button
            type="button"
            aria-label="Close dev panel"
            onClick={() => setIsOpen(false)}
            className="absolute right-4 top-5 grid size-12 place-items-center rounded-full text-foreground"
          >
            <Glyph name="close" size={24} />
          </button>
          <DevPanel onSignedIn={() => location.reload()} />
        </div>
      </Modal>
    );
  }
  return hasHandle && <PanelHandle onOpen={() => setIsOpen(true)} />;
}

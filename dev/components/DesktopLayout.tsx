import { useRef } from 'react';
import { DevPanel } from '../panel/DevPanel';
import { SystemBars } from './SystemBars';

/** The app in a phone frame beside the dev panel. The iframe gives the app its own window. */
export function DesktopLayout() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <div className="flex h-full items-center justify-center gap-12 bg-gradient-to-br from-primary-subtle to-background p-4">
      <main className="h-full max-h-[866px] shrink-0 rounded-[58px] bg-black p-[11px] shadow-2xl ring-2 ring-border-input">
        <div className="relative isolate h-full w-[390px] overflow-hidden rounded-[47px]">
          <iframe ref={frameRef} title="Pitchwarden app" src="/app" className="size-full" />
          <SystemBars />
          <div className="absolute inset-x-0 top-2.5 mx-auto h-[30px] w-28 rounded-full bg-black" />
        </div>
      </main>
      <aside
        aria-label="Dev panel"
        className="h-full max-h-[866px] w-[440px] overflow-y-auto rounded-sheet border border-border bg-background shadow-xl [scrollbar-width:thin]"
      >
        <DevPanel onSignedIn={() => frameRef.current?.contentWindow?.location.reload()} />
      </aside>
    </div>
  );
}

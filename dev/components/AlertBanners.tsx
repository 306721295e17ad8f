import { useEffect, useSyncExternalStore } from 'react';
import { dismissAlert, displayDueAlerts, notifierState, openAlert } from '../services/notifier';
import { Glyph } from './Glyph';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 10_000;
const MAX_BANNER_COUNT = 3;

/** Stands in for the system's notification banners. */
export function AlertBanners() {
  const { displayedItems } = useSyncExternalStore(notifierState.subscribe, notifierState.getState);

  useEffect(() => {
    const intervalId = setInterval(displayDueAlerts, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  useEffect(() => {
    const dismissAll = () => displayedItems.forEach(item => dismissAlert(item.id));
    const timeoutId = setTimeout(dismissAll, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [displayedItems]);

  return (
    <section
      aria-label="System alerts"
      className="fixed inset-x-2 top-2 z-[10000] space-y-2 [[data-framed]_&]:top-14"
    >
      {displayedItems.slice(0, MAX_BANNER_COUNT).map(item => (
        <div
          key={item.id}
          className="flex rounded-sheet border border-border bg-surface text-foreground shadow-xl"
        >
          <button
            type="button"
            onClick={() => openAlert(item)}
            className="flex min-w-0 flex-1 items-center gap-3 py-3 pl-3 text-left"
          >
            <span className="flex rounded-control bg-brand p-2.5 text-on-brand">
              <Glyph name="shield-check" />
            </span>
            <span className="min-w-0">
              <span className="block truncate font-semibold text-body">{item.title}</span>
              <span className="line-clamp-2 font-regular text-caption">{item.body}</span>
            </span>
          </button>
          <button
            type="button"
            aria-label="Dismiss alert"
            onClick={() => dismissAlert(item.id)}
            className="w-touch text-foreground-muted"
          >
            <Glyph name="close" />
          </button>
        </div>
      ))}
    </section>
  );
}

import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Glyph, type GlyphName } from '../components/Glyph';
import { deviceSettings, type DeviceSettings } from '../deviceSettings';
import { subscribeToOpenPanel } from './openPanelEvent';
import { TextSizeSlider } from './TextSizeSlider';

type SwitchKey = Exclude<keyof DeviceSettings, 'fontScale'>;

const SWITCHES: { key: SwitchKey; label: string; glyphName: GlyphName }[] = [
  { key: 'isAirplaneMode', label: 'Airplane mode', glyphName: 'airplane' },
  { key: 'isCameraDenied', label: 'Deny camera', glyphName: 'camera-off-outline' },
  { key: 'isPhotoLibraryDenied', label: 'Deny photos', glyphName: 'image-off-outline' },
  { key: 'areNotificationsDenied', label: 'Deny notifications', glyphName: 'bell-off-outline' },
];
const HIGHLIGHT_KEYFRAMES = { boxShadow: ['none', '0 0 0 4px var(--color-action)', 'none'] };

export function DeviceSwitches() {
  const settings = useSyncExternalStore(deviceSettings.subscribe, deviceSettings.getState);
  const listRef = useRef<HTMLDivElement>(null);

  useEffect(
    () =>
      subscribeToOpenPanel(() => {
        listRef.current?.scrollIntoView({ block: 'nearest' });
        listRef.current?.animate(HIGHLIGHT_KEYFRAMES, { duration: 900, iterations: 2 });
      }),
    [],
  );

  return (
    <div
      ref={listRef}
      className="divide-y divide-border overflow-hidden rounded-card border border-border bg-surface"
    >
      {SWITCHES.map(({ key, label, glyphName }) => (
        <button
          key={key}
          type="button"
          role="switch"
          aria-checked={settings[key]}
          onClick={() => deviceSettings.updateState({ [key]: !settings[key] })}
          className="group flex h-11 w-full items-center gap-3 px-4 text-left text-foreground-muted -outline-offset-2 hover:bg-surface-muted"
        >
          <Glyph name={glyphName} />
          <span className="flex-1 font-medium text-body text-foreground">{label}</span>
          <span className="w-10 rounded-full bg-border-input p-0.5 transition-colors group-aria-checked:bg-action">
            <span className="block size-5 rounded-full bg-on-brand transition-transform group-aria-checked:translate-x-4" />
          </span>
        </button>
      ))}
      <TextSizeSlider fontScale={settings.fontScale} />
    </div>
  );
}

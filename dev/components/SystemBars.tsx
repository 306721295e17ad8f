import clsx from 'clsx';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { deviceSettings } from '../deviceSettings';
import { Glyph } from './Glyph';

// White drawn with both modes in turn is black over a light screen and white over a dark one.
const BLEND_CLASSES = ['mix-blend-difference', 'mix-blend-overlay'];
const CLOCK_INTERVAL_MS = 1000;

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: 'Europe/London' });
}

/** The phone frame's status bar and home indicator. */
export function SystemBars() {
  const { isAirplaneMode } = useSyncExternalStore(
    deviceSettings.subscribe,
    deviceSettings.getState,
  );
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(() => setTime(formatCurrentTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return BLEND_CLASSES.map(blendClass => (
    <div
      key={blendClass}
      aria-hidden
      className={clsx(
        'pointer-events-none absolute inset-0 flex flex-col justify-between text-on-brand',
        blendClass,
      )}
    >
      <div className="flex h-[50px] items-center justify-between pl-11 pr-8 font-semibold text-row">
        {time}
        <span className="flex gap-1">
          <Glyph name={isAirplaneMode ? 'airplane' : 'signal-cellular-3'} size={17} />
          {!isAirplaneMode && <Glyph name="wifi" size={17} />}
          <Glyph name="battery" size={17} />
        </span>
      </div>
      <div className="mx-auto mb-2 h-[5px] w-32 rounded-full bg-on-brand" />
    </div>
  ));
}

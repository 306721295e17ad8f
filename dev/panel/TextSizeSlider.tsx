import { Glyph } from '../components/Glyph';
import { deviceSettings } from '../deviceSettings';

export function TextSizeSlider({ fontScale }: { fontScale: number }) {
  return (
    <div className="flex h-11 items-center gap-3 px-4 text-foreground-muted">
      <Glyph name="format-size" />
      <span className="flex-1 font-medium text-body text-foreground">Text size</span>
      <input
        type="range"
        aria-label="Text size"
        min={1}
        max={2}
        step={0.25}
        value={fontScale}
        onChange={event => deviceSettings.updateState({ fontScale: event.target.valueAsNumber })}
        className="w-24 accent-action"
      />
      <span className="w-10 text-right font-semibold text-label">{fontScale * 100}%</span>
    </div>
  );
}

import { TZDate } from '@date-fns/tz';
import { format, setHours, setMinutes, startOfMinute } from 'date-fns';
import { useState } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/Services';
import { Calendar } from './Calendar';
import { NumberSelect } from './NumberSelect';

const TITLE_FORMATS = { date: 'EEE d MMM yyyy', time: 'HH:mm', datetime: 'EEE d MMM yyyy, HH:mm' };

export function DateTimePicker({
  mode,
  value,
  timeZone,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState<Date>(() => new TZDate(value, timeZone));

  return (
    <Modal transparent aria-label="Date and time picker" onRequestClose={onCancel}>
      {/* React bubbles events through portals, so a click would also press an ancestor. */}
      <div
        className="flex h-full overflow-y-auto bg-black/50 p-4"
        onClick={event => event.stopPropagation()}
      >
        <div
          tabIndex={-1}
          className="m-auto flex outline-none w-full max-w-[340px] flex-col gap-3 rounded-sheet bg-surface p-5 text-foreground shadow-2xl"
        >
          <h2 className="font-bold text-figure">{format(selection, TITLE_FORMATS[mode])}</h2>
          {mode !== 'time' && <Calendar value={selection} onChange={setSelection} />}
          {mode !== 'date' && (
            <div className="flex items-center gap-2 font-bold">
              <NumberSelect
                label="Hour"
                value={selection.getHours()}
                min={0}
                max={23}
                onChange={hour => setSelection(setHours(selection, hour))}
              />
              :
              <NumberSelect
                label="Minute"
                value={selection.getMinutes()}
                min={0}
                max={59}
                onChange={minute => setSelection(setMinutes(selection, minute))}
              />
            </div>
          )}
          <div className="mt-1 grid h-touch grid-cols-2 gap-2 font-semibold text-row">
            <button type="button" onClick={onCancel} className="rounded-control text-primary">
              {cancelLabel}
            </button>
            <button
              type="submit"
              onClick={() => onConfirm(startOfMinute(selection.getTime()))}
              className="rounded-control bg-action text-on-brand"
            >
              {confirmLabel}
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}

import clsx from 'clsx';
import { format, getDaysInMonth, getISODay, setDate, setMonth, setYear } from 'date-fns';
import { NumberSelect } from './NumberSelect';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const YEAR_RANGE = 20;

export function Calendar({ value, onChange }: { value: Date; onChange(value: Date): void }) {
  const days = Array.from({ length: getDaysInMonth(value) }, (_, index) =>
    setDate(value, index + 1),
  );
  return (
    <>
      <div className="flex gap-2">
        <NumberSelect
          label="Month"
          value={value.getMonth() + 1}
          min={1}
          max={12}
          formatOption={month => format(setMonth(value, month - 1), 'MMMM')}
          onChange={month => onChange(setMonth(value, month - 1))}
        />
        <NumberSelect
          label="Year"
          value={value.getFullYear()}
          min={value.getFullYear() - YEAR_RANGE}
          max={value.getFullYear() + YEAR_RANGE}
          onChange={year => onChange(setYear(value, year))}
        />
      </div>
      <div className="grid grid-cols-7 grid-rows-7 items-center text-center">
        {WEEKDAYS.map(weekday => (
          <span key={weekday} className="font-semibold text-caption text-foreground-muted">
            {weekday}
          </span>
        ))}
        {days.map(day => {
          const isSelected = day.getDate() === value.getDate();
          return (
            <button
              key={day.getDate()}
              type="button"
              aria-pressed={isSelected}
              onClick={() => onChange(day)}
              style={{ gridColumnStart: getISODay(day) }}
              className={clsx(
                'aspect-square rounded-full font-medium text-body',
                isSelected ? 'bg-action text-on-brand' : 'hover:bg-surface-muted',
              )}
            >
              {day.getDate()}
            </button>
          );
        })}
      </div>
    </>
  );
}

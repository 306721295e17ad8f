interface NumberSelectProps {
  label: string;
  value: number;
  min: number;
  max: number;
  formatOption?(option: number): string;
  onChange(value: number): void;
}

export function NumberSelect({
  label,
  value,
  min,
  max,
  formatOption = option => String(option).padStart(2, '0'),
  onChange,
}: NumberSelectProps) {
  const options = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
      className="h-touch flex-auto rounded-control border-r-8 border-transparent bg-surface-muted px-3 font-semibold text-row"
    >
      {options.map(option => (
        <option key={option} value={option}>
          {formatOption(option)}
        </option>
      ))}
    </select>
  );
}

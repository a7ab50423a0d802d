import { useEffect, useRef } from 'react';

const VISIBLE_ROW_COUNT = 5;

interface PickerColumnProps {
  label: string;
  minimum: number;
  maximum: number;
  value: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function PickerColumn({
  label,
  minimum,
  maximum,
  value,
  formatValue = String,
  onChange,
}: PickerColumnProps) {
  const selectRef = useRef<HTMLSelectElement>(null);
  const options = Array.from(
    { length: maximum - minimum + 1 },
    (_, index) => minimum + index,
  );

  useEffect(() => {
    const select = selectRef.current;
    if (select) {
      const rowHeight = select.clientHeight / VISIBLE_ROW_COUNT;
      select.scrollTop = select.selectedIndex * rowHeight;
    }
  }, [value]);

  return (
    <select
      ref={selectRef}
      aria-label={label}
      size={VISIBLE_ROW_COUNT}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {options.map(option => (
        <option key={option} value={option}>
          {formatValue(option)}
        </option>
      ))}
    </select>
  );
}

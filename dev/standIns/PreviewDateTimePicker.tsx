import { useState } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/types';
import { PickerColumn } from './PickerColumn';

interface ColumnsProps {
  value: string;
  onChange(value: string): void;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMonth(month: number): string {
  return new Date(2000, month - 1).toLocaleString(navigator.language, {
    month: 'long',
  });
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(year, month, 0).getDate();
}

function DateColumns({ value, onChange }: ColumnsProps) {
  const [year = 0, month = 0, day = 0] = value.split('-').map(Number);

  function changeDate(newYear: number, newMonth: number, newDay: number) {
    const validDay = Math.min(newDay, countDaysInMonth(newYear, newMonth));
    onChange([newYear, newMonth, validDay].map(padNumber).join('-'));
  }

  return (
    <div className="picker-row">
      <PickerColumn
        label="Day"
        minimum={1}
        maximum={countDaysInMonth(year, month)}
        value={day}
        onChange={newDay => changeDate(year, month, newDay)}
      />
      <PickerColumn
        label="Month"
        minimum={1}
        maximum={12}
        value={month}
        formatValue={formatMonth}
        onChange={newMonth => changeDate(year, newMonth, day)}
      />
      <PickerColumn
        label="Year"
        minimum={1900}
        maximum={2100}
        value={year}
        onChange={newYear => changeDate(newYear, month, day)}
      />
    </div>
  );
}

function TimeColumns({ value, onChange }: ColumnsProps) {
  const [hour = 0, minute = 0] = value.split(':').map(Number);

  function changeTime(newHour: number, newMinute: number) {
    onChange([newHour, newMinute].map(padNumber).join(':'));
  }

  return (
    <div className="picker-row">
      <PickerColumn
        label="Hour"
        minimum={0}
        maximum={23}
        value={hour}
        formatValue={padNumber}
        onChange={newHour => changeTime(newHour, minute)}
      />
      <PickerColumn
        label="Minute"
        minimum={0}
        maximum={59}
        value={minute}
        formatValue={padNumber}
        onChange={newMinute => changeTime(hour, newMinute)}
      />
    </div>
  );
}

export function PreviewDateTimePicker({
  mode,
  title,
  value: initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  const Columns = mode === 'date' ? DateColumns : TimeColumns;
  const isOutOfRange =
    mode === 'date' &&
    (value < (minimumDate ?? value) || value > (maximumDate ?? value));

  return (
    <Modal transparent visible onRequestClose={onCancel}>
      {/* React events cross portals and would press the control that owns the picker. */}
      <div
        className="picker-backdrop"
        onClick={event => event.stopPropagation()}
      >
        <div className="picker" data-testid="date-time-picker">
          <h2>{title}</h2>
          <Columns value={value} onChange={setValue} />
          <div className="picker-row">
            <button onClick={onCancel}>
              {navigator.language.startsWith('de') ? 'Abbrechen' : 'Cancel'}
            </button>
            <button disabled={isOutOfRange} onClick={() => onConfirm(value)}>
              OK
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}

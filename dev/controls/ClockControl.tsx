import { useState } from 'react';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
} from '../../src/domain/localTime';
import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export function ClockControl({ preview }: { preview: PreviewControls }) {
  const [targetDateTime, setTargetDateTime] = useState('');
  const timeZone = usePolledValue(preview.getTimeZone);
  const formattedNow = usePolledValue(() =>
    preview.getNow().toLocaleString('en-GB', {
      dateStyle: 'full',
      timeStyle: 'short',
      timeZone,
    }),
  );

  function applyTargetDateTime() {
    const [date = '', time = ''] = targetDateTime.split('T');
    preview.setNow(resolveLocalTime(date, time, timeZone));
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <output>{formattedNow}</output>
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <button key={label} onClick={() => preview.advanceClock(durationMs)}>
          {label}
        </button>
      ))}
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={targetDateTime}
        onChange={event => setTargetDateTime(event.target.value)}
      />
      <button disabled={!targetDateTime} onClick={applyTargetDateTime}>
        Set
      </button>
      <select
        aria-label="Time zone"
        value={timeZone}
        onChange={event => preview.setTimeZone(event.target.value)}
      >
        {TIME_ZONES.map(zone => (
          <option key={zone}>{zone}</option>
        ))}
      </select>
      <button onClick={preview.resetClock}>Use the real time</button>
    </fieldset>
  );
}

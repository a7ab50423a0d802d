import type { DoseAction } from '../../src/services/reminderScheduler';
import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';

const DOSE_ACTIONS: DoseAction[] = ['taken', 'skipped', 'later'];

export function NotificationControl({ preview }: { preview: PreviewControls }) {
  const { displayed, labels, triggers } = usePolledValue(
    preview.getReminderState,
  );
  const timeZone = usePolledValue(preview.getTimeZone);
  const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });

  return (
    <fieldset>
      <legend>Notifications</legend>
      {displayed.length === 0 && <output>None displayed</output>}
      {displayed.map(({ id, payload }) => (
        <article key={id} aria-label={payload.title}>
          <h2>{payload.title}</h2>
          <p>{payload.body}</p>
          <button onClick={() => preview.pressNotification(id)}>Open</button>
          {payload.target.kind === 'doses' &&
            DOSE_ACTIONS.map(action => (
              <button
                key={action}
                onClick={() => preview.pressNotification(id, action)}
              >
                {labels?.actions[action] ?? action}
              </button>
            ))}
        </article>
      ))}
      <details>
        <summary>Scheduled: {triggers.length}</summary>
        <ol>
          {triggers.map(({ id, payload, triggerAt }) => (
            <li key={id}>
              {dateTimeFormat.format(new Date(triggerAt))}: {payload.title}
            </li>
          ))}
        </ol>
      </details>
    </fieldset>
  );
}

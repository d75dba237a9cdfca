import type { ReactElement } from 'react';

import type { ReminderPermission } from '@/services/reminders';

import { controls } from '../controls';
import { reminderControls, useNotificationCentre } from '../stand-ins/reminders';

const PERMISSIONS: Record<ReminderPermission, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};

/** The phone's notification settings and its planned reminders. */
export function RemindersPanel(): ReactElement {
  const { permission, planned, systemSettingsOpened } = useNotificationCentre();

  const setPermission = (chosen: string): void => {
    reminderControls.setReminderPermission(chosen as ReminderPermission);
    controls.resume();
  };

  return (
    <section>
      <h2>Reminders</h2>
      <label>
        Notifications{' '}
        <select value={permission} onChange={({ target }) => setPermission(target.value)}>
          {Object.entries(PERMISSIONS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {systemSettingsOpened && <p>A phone would now show its settings. Choose above.</p>}
      {planned.length === 0 && <p>None is planned.</p>}
      <ol style={{ maxHeight: 360, overflowY: 'auto', margin: 0, padding: 0, listStyle: 'none' }}>
        {planned.map(({ day, time, title, body, link }) => (
          <li key={day}>
            <p style={{ whiteSpace: 'pre-line' }}>
              <small>{`${day ?? 'Every day'}, ${time}\n`}</small>
              <strong>{`${title}\n`}</strong>
              {body}
            </p>
            <button onClick={() => reminderControls.tapReminder(link)}>Tap</button>{' '}
            <button onClick={() => reminderControls.startByReminder(link)}>Tap with the app closed</button>
          </li>
        ))}
      </ol>
    </section>
  );
}

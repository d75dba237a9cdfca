import { type ReactElement, useState } from 'react';

import { useSettingsStore } from '@/store/settings.store';

import { FilesPanel } from './files';
import { RemindersPanel } from './reminders';
import { controls } from '../controls';
import { services } from '../services';
import { useSentMessage } from '../stand-ins/sharing';

const A_DAY_MS = 86_400_000;
const JUMPS = { '−1 day': -1, '+1 day': 1, '+1 week': 7, '+30 days': 30 };

/** Stands beside the app in a wide window, and does what a phone or the passing of time would. */
export function Panel(): ReactElement {
  const today = useSettingsStore((state) => state.today);
  const message = useSentMessage();
  const [outcome, setOutcome] = useState('');

  const loadSample = async (): Promise<void> => {
    setOutcome('Loading…');
    setOutcome(
      await controls.loadSample().then(
        () => 'Loaded.',
        (error: Error) => error.message,
      ),
    );
  };

  return (
    <aside aria-label="Developer panel">
      <h2>Sample household</h2>
      <button onClick={loadSample} disabled={!today}>
        Load sample household
      </button>
      <p>{outcome}</p>

      <h2>Clock: {today}</h2>
      {Object.entries(JUMPS).map(([label, days]) => (
        <button key={label} onClick={() => controls.moveClockTo(services.clock.now() + days * A_DAY_MS)}>
          {label}
        </button>
      ))}
      <button onClick={() => controls.moveClockTo(Date.now())}>Real time</button>

      <RemindersPanel />
      <FilesPanel />

      <h2>Last message sent</h2>
      <pre>{message ?? 'None yet.'}</pre>
    </aside>
  );
}

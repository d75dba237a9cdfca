import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '@/app';

import { Panel } from './panel/panel';
import { services } from './services';

/** From this width on, the app keeps a phone's size and the panel stands beside it. */
const WIDE = 800;

// A browser lets one tab hold the database. The lock is kept until this tab closes.
const ownsDatabase = new Promise<void>((resolve) => {
  void navigator.locks.request('database', () => {
    // SQLite's worker starts while the app's code loads. The app meets any failure itself.
    services.database.open().catch(() => undefined);
    resolve();
    return new Promise(() => undefined);
  });
});

export function BrowserApp(): ReactElement {
  const wide = useWindowDimensions().width >= WIDE;
  const [owner, setOwner] = useState(false);
  useEffect(() => void ownsDatabase.then(() => setOwner(true)), []);

  if (!owner)
    return <p className="waiting">Cubbybook is open in another tab. Close that one to go on here.</p>;
  return (
    <>
      <div className={wide ? 'app framed' : 'app'}>
        <App services={services} />
      </div>
      {wide && <Panel />}
    </>
  );
}

import { type ReactElement, useEffect, useState } from 'react';

import { controls } from '../controls';
import { chooseFile } from '../stand-ins/files';
import { type FolderConditions, useFolders } from '../stand-ins/folders';

const FAULTS: Record<FolderConditions['fault'], string> = {
  none: 'Work',
  cancelled: 'The picker is cancelled',
  revoked: 'Access is revoked',
  full: 'Are full',
  garbled: 'Garble what is written',
};

/** Other apps' files, and the folders that backups are saved to. */
export function FilesPanel(): ReactElement {
  const { platform, fault, writes } = useFolders();
  const [saved, setSaved] = useState<string[]>([]);
  useEffect(() => void controls.savedFiles().then(setSaved), [writes]);

  const openWith = async (): Promise<void> => {
    const file = await chooseFile();
    if (file) controls.openWith(file);
  };

  return (
    <section>
      <h2>Files</h2>
      <button onClick={openWith}>Open a file with Cubbybook</button>
      <p>
        <label>
          Behave as{' '}
          <select
            value={platform}
            onChange={({ target }) => controls.setFolders({ platform: target.value as typeof platform })}
          >
            <option>Android</option>
            <option>iOS</option>
          </select>
        </label>
      </p>
      <p>
        <label>
          Folders{' '}
          <select
            value={fault}
            onChange={({ target }) => controls.setFolders({ fault: target.value as typeof fault })}
          >
            {Object.entries(FAULTS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </p>
      {saved.length === 0 && <p>No backup is in a folder.</p>}
      {saved.map((uri) => (
        <p key={uri}>
          <button onClick={() => controls.downloadSavedFile(uri)}>{uri}</button>
        </p>
      ))}
      <button onClick={() => confirm('Delete everything but the folders?') && controls.moveToNewPhone()}>
        Move to a new phone
      </button>
    </section>
  );
}

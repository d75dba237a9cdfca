import { useEffect, useEffectEvent } from 'react';

import { isDatabaseFile } from '@/domain/backup/backup';
import { RuleError } from '@/domain/rule-error';
import { useServices } from '@/hooks/use-app';
import { leaveOverlays } from '@/hooks/use-leave-guard';
import { useNavigator } from '@/hooks/use-navigator';
import { showFailure } from '@/hooks/use-write';
import type { OpenedFile } from '@/services/files';
import { handFileTo } from '@/store/opened-file.store';

const refuse = (error: unknown): void =>
  showFailure(error instanceof RuleError ? error : new RuleError('backup.unreadableFile'));

/** Leads a file that was opened from another app to its preview, judging by its content. */
export function OpenedFiles(): null {
  const { files } = useServices();
  const navigator = useNavigator();

  const preview = useEffectEvent(async (file: OpenedFile) => {
    if (!(await leaveOverlays())) return;
    const screen = isDatabaseFile(file.head) ? 'Backup' : 'Import';
    handFileTo(screen, file);
    navigator.navigate(screen);
  });

  useEffect(() => files.onOpen((opening) => void opening.then((file) => preview(file), refuse)), [files]);
  return null;
}

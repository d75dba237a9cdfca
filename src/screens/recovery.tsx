import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { describeError } from '@/i18n/describe-error';
import type { Services } from '@/services/services';

interface Props {
  services: Services;
  error: unknown;
  retry(): void;
}

export function RecoveryScreen({ error }: Props): ReactElement {
  return <Notice tone="negative" message={`${describeError(error)} ${String(error)}`} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-settings';

interface Props {
  step: 'reading' | 'importing';
  share: number;
  padded?: boolean;
  onCancel?: () => void;
}

export function ImportProgress({ step, share, padded, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Inline nowrap padded={padded} gap="lg">
      <Stack fill>
        <Caption accessibilityLiveRegion="polite">
          {t(`csv.${step}`, { share: format.percent(share) })}
        </Caption>
        <ProgressBar share={share} />
      </Stack>
      {onCancel && <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />}
    </Inline>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  about?: string;
  children: ReactNode;
}

/** One thing to do or decide, over its buttons. */
export function TaskCard({ icon, tone, title, about, children }: Props): ReactElement {
  return (
    <Card padded>
      <Inline nowrap gap="md">
        <IconDisc name={icon} tone={tone} />
        <Stack fill>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
        </Stack>
      </Inline>
      {about ? (
        <Text variant="chip" tone="secondary">
          {about}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

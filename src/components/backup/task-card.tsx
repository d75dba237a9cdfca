import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  explanation?: string;
  children: ReactNode;
}

/** One thing to do with the data, with what it means above its button. */
export function TaskCard({ icon, title, note, explanation, children }: Props): ReactElement {
  return (
    <Card padded>
      <Inline nowrap gap="md">
        <IconDisc name={icon} />
        <Stack fill gap="xxs">
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {note ? <Caption>{note}</Caption> : null}
        </Stack>
      </Inline>
      {explanation ? (
        <Text variant="chip" tone="secondary">
          {explanation}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import { Card } from './card';
import { IconDisc, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Caption, Text } from './text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  note?: string;
  explanation?: string;
  children: ReactNode;
}

/** One thing to do or decide, with what it means above its buttons. */
export function TaskCard({ icon, tone, title, note, explanation, children }: Props): ReactElement {
  return (
    <Card padded>
      <Inline nowrap gap="md">
        <IconDisc name={icon} tone={tone} />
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

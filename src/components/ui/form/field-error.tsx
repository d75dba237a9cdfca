import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Caption } from '../text';

interface Props extends Pick<TextProps, 'style'> {
  message: string | undefined;
}

export function FieldError({ message, style }: Props): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" tone="negative" style={style}>
      {message}
    </Caption>
  ) : null;
}

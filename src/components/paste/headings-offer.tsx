import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isHeading, type ReadLine, textOf } from '@/domain/paste/read-list';

interface Props {
  read: readonly ReadLine[];
  onRewrite(text: string): void;
}

/** No line is dropped unasked, so a list's headings stay until this one tap takes them all out. */
export function HeadingsOffer({ read, onRewrite }: Props): ReactElement | null {
  const { t } = useTranslation();
  const goods = read.filter((line) => !isHeading(line));
  const count = read.length - goods.length;
  if (count === 0) return null;
  return (
    <Notice tone="accentText" icon="information-circle" message={t('paste.headings.offer', { count })}>
      <Button
        variant="secondary"
        label={t('paste.headings.accept', { count })}
        onPress={() => onRewrite(textOf(goods))}
      />
    </Notice>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { sharedList } from '@/domain/paste/shared-text';
import { useReceiptText } from '@/hooks/people/use-receipts';
import { useLinesToShare } from '@/hooks/shopping/use-shopping';
import { useServices } from '@/hooks/use-app';
import { useFormat } from '@/hooks/use-settings';

export function ShareListSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { marks } = useFormat();
  const { clock } = useServices();
  const lines = useLinesToShare();
  const receipt = useReceiptText(lines);
  const [withBought, setWithBought] = useState(false);
  if (!lines) return null;
  if (lines.length === 0) {
    return (
      <Sheet title={t('shopping.share.title')}>
        <EmptyState icon="share-outline" message={t('shopping.share.empty')} />
      </Sheet>
    );
  }

  const open = lines.filter(({ status }) => status === 'open');
  const hasBoth = open.length > 0 && open.length < lines.length;
  const onlyOpen = hasBoth && !withBought;
  const list = sharedList(onlyOpen ? open : lines, {
    mark: marks.decimal,
    boughtTitle: t('shopping.bought'),
    timeZone: clock.timeZone(),
  });
  return (
    <ShareSheet
      title={t('shopping.share.title')}
      fileName="shopping-list.txt"
      text={receipt && !onlyOpen ? `${list}\n${receipt}` : list}
    >
      {open.length === 0 && <Caption>{t('shopping.share.onlyBought')}</Caption>}
      {hasBoth && (
        <FormGroup>
          <SwitchRow
            label={t('shopping.share.withBought')}
            hint={t('shopping.share.withBoughtHint')}
            value={withBought}
            onChange={setWithBought}
          />
        </FormGroup>
      )}
    </ShareSheet>
  );
}

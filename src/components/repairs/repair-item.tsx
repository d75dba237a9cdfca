import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Button } from '@/components/ui/button';
import { Divided } from '@/components/ui/card';
import { PickerRow } from '@/components/ui/form/rows';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { WarrantyBadge } from '@/components/warranty/warranty-badge';
import { hasPapers } from '@/domain/warranty';
import { usePapers } from '@/hooks/warranty/use-papers';
import { openSheet } from '@/store/sheets.store';
import type { Day } from '@/utils/days';

import { RepairItemSheet } from './repair-item-sheet';

interface Props {
  itemId: string | null;
  /** A warranty counts if it ran when the fault was found. */
  openedOn: Day;
  onChange(itemId: string | null): void;
}

/** The item that a repair names, with its warranty, note and receipt. */
export function RepairItem({ itemId, openedOn, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const papers = usePapers(itemId);
  return (
    <Divided inset="text">
      <PickerRow
        label={t('warranty.item')}
        shown={papers?.name ?? null}
        onPress={() => openSheet(<RepairItemSheet onPick={onChange} />)}
        onClear={() => onChange(null)}
      />
      {papers && hasPapers(papers) && (
        <Stack padded gap="md">
          {papers.warrantyUntil !== null && <WarrantyBadge until={papers.warrantyUntil} on={openedOn} />}
          {papers.note !== null && <Text selectable>{papers.note}</Text>}
          {papers.photos.length > 0 && (
            <Button
              variant="secondary"
              icon="receipt-outline"
              label={t('warranty.showReceipt')}
              onPress={() => openSheet(<PhotoViewer names={papers.photos} />)}
            />
          )}
        </Stack>
      )}
    </Divided>
  );
}

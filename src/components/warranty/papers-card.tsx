import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from '@/components/photos/photo-strip';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/stock/item';
import { useNavigator } from '@/hooks/use-navigator';
import { useToday } from '@/hooks/use-settings';
import { usePapers } from '@/hooks/warranty/use-papers';

import { WarrantyBadge } from './warranty-badge';

/** An item's warranty, note and photos. */
export function PapersCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { id, note, warrantyUntil } = item;
  const { photos } = usePapers(id) ?? item;
  return (
    <Card padded>
      {warrantyUntil !== null && <WarrantyBadge until={warrantyUntil} on={today} />}
      {note !== null && <Text selectable>{note}</Text>}
      {photos.length > 0 && <PhotoStrip names={photos} />}
      <Button
        variant="secondary"
        icon="hammer-outline"
        label={t('repairs.new')}
        onPress={() => navigator.navigate('RepairEditor', { itemId: id })}
      />
    </Card>
  );
}

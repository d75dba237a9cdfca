import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Row } from '@/components/ui/row';
import type { Findable } from '@/domain/search';
import { useNavigator, useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** A line of a finished trip lives on in its item's history or, with the item gone, in that day's spending. */
export function LineHit({ line }: { line: Findable['shopping'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const openSegment = useOpenSegment();
  const { name, quantity, unit, boughtOn, tripId, itemId } = line;

  const open = (): void => {
    if (tripId === null || boughtOn === null) openSegment('shopping');
    else if (itemId === null) navigator.navigate('Entries', { day: boughtOn });
    else navigator.navigate('Item', { id: itemId });
  };

  return (
    <Row
      icon={<GoodPicture {...line} />}
      title={name}
      caption={[
        boughtOn ? t('search.boughtOn', { day: format.day(boughtOn) }) : t('search.toBuy'),
        line.note,
      ]}
      figure={format.quantity(quantity, unit)}
      onPress={open}
    />
  );
}

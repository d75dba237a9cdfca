import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Divided } from '@/components/ui/card';
import { SearchBox } from '@/components/ui/input-box';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useSheet } from '@/hooks/use-sheet';
import { useRepairable } from '@/hooks/warranty/use-papers';

const MOST_SHOWN = 8;

/** Finds the stock item that a repair is about. One tap picks and closes. */
export function RepairItemSheet({ onPick }: { onPick(itemId: string): void }): ReactElement | null {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [typed, setTyped] = useState('');
  const items = useRepairable(typed, MOST_SHOWN + 1);
  if (!items) return null;

  return (
    <Sheet title={t('warranty.item')}>
      <SearchBox label={t('warranty.searchItems')} value={typed} onChangeText={setTyped} />
      <View style={styles.rows}>
        <Divided>
          {items.slice(0, MOST_SHOWN).map(({ id, name, unit, picture, categoryId }) => (
            <Row
              key={id}
              icon={<GoodPicture name={name} picture={picture} categoryId={categoryId} />}
              title={name}
              caption={unit}
              onPress={() => {
                close();
                onPick(id);
              }}
            />
          ))}
        </Divided>
      </View>
      {items.length === 0 && <Caption align="center">{t('warranty.noItems')}</Caption>}
      {items.length > MOST_SHOWN && <Caption align="center">{t('warranty.moreItems')}</Caption>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });

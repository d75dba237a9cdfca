import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagList } from '@/components/tags/tag-list';
import { Button } from '@/components/ui/button';
import { CardHeader } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/form/delete-button';
import { Inline, Stack } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import type { WornPiece } from '@/domain/wardrobe/piece';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNavigator } from '@/hooks/use-navigator';
import { useDeletePiece, useOutfitsWith } from '@/hooks/wardrobe/use-wardrobe';

import { OutfitRow } from './outfit-row';
import { PhotoCard } from './photo-card';
import { WearCard } from './wear-card';

export function PieceDetail({ piece }: { piece: WornPiece }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const leave = useLeaveGuard(false);
  const { id, name, type, brand, colour, tags } = piece;
  const outfits = useOutfitsWith(id);
  const deletePiece = useDeletePiece(name);
  return (
    <Screen
      title={t(`wardrobe.types.${type}`)}
      actions={
        <Button
          variant="plain"
          label={t('actions.edit')}
          onPress={() => navigator.navigate('PieceEditor', { id })}
        />
      }
    >
      <List
        {...outfits}
        header={
          <>
            <PhotoCard piece={piece} size={216}>
              <Stack gap="xxs">
                <Text role="heading" aria-level={2} variant="tile">
                  {name}
                </Text>
                {brand || colour ? (
                  <Text tone="secondary">{[brand, colour].filter(Boolean).join(' · ')}</Text>
                ) : null}
              </Stack>
              <TagList tags={tags} />
            </PhotoCard>
            <WearCard piece={piece} />
            <Inline>
              <Button
                grow
                variant="secondary"
                icon="add"
                label={t('wardrobe.newOutfit')}
                onPress={() => navigator.navigate('OutfitEditor', { pieceId: id })}
              />
              <DeleteButton onDelete={() => deletePiece.attempt(id)} onDeleted={leave} />
            </Inline>
          </>
        }
        keyOf={(outfit) => outfit.id}
        inset="text"
        renderBand={() => <CardHeader title={t('wardrobe.outfits')} />}
        renderRow={(outfit) => <OutfitRow outfit={outfit} />}
        empty={<Caption align="center">{t('wardrobe.inNoOutfit')}</Caption>}
      />
    </Screen>
  );
}

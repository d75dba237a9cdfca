import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagList } from '@/components/tags/tag-list';
import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/form/delete-button';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Caption, Text } from '@/components/ui/text';
import type { Piece } from '@/domain/wardrobe/piece';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNavigator } from '@/hooks/use-navigator';
import { useDeletePiece, useOutfitsWith } from '@/hooks/wardrobe/use-wardrobe';

import { OutfitRow } from './outfit-row';
import { PhotoCard } from './photo-card';

export function PieceDetail({ piece }: { piece: Piece }): ReactElement {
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
      <ScrollBody>
        <PhotoCard piece={piece}>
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
        <Card>
          <Divided inset="text">
            <CardHeader title={t('wardrobe.outfits')} />
            {outfits?.map((outfit) => (
              <OutfitRow key={outfit.id} outfit={outfit} />
            ))}
            <Stack padded gap="md">
              {outfits?.length === 0 && <Caption align="center">{t('wardrobe.inNoOutfit')}</Caption>}
              <Button
                variant="secondary"
                icon="add"
                label={t('wardrobe.newOutfit')}
                onPress={() => navigator.navigate('OutfitEditor', { pieceId: id })}
              />
            </Stack>
          </Divided>
        </Card>
        <DeleteButton onDelete={() => deletePiece.attempt(id)} onDeleted={leave} />
      </ScrollBody>
    </Screen>
  );
}

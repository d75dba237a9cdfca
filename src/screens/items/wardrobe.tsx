import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { Toolbar } from '@/components/ui/screen';
import { OutfitList } from '@/components/wardrobe/outfit-list';
import { PieceGrid } from '@/components/wardrobe/piece-grid';
import { NEWEST_FIRST, PIECE_TYPES } from '@/domain/wardrobe/piece';
import { setView, useSegmentsStore, useView, type WardrobeView } from '@/store/segments.store';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const view = useView('wardrobe');
  const [arrangement, setArrangement] = useState(NEWEST_FIRST);
  return (
    <>
      <Toolbar>
        <ChoiceChips<WardrobeView>
          scrolls
          label={t('wardrobe.show')}
          options={[
            { value: 'outfits', label: t('wardrobe.outfits'), icon: 'albums-outline' },
            { value: 'all', label: t('wardrobe.all') },
            ...PIECE_TYPES.map((value) => ({ value, label: t(`wardrobe.types.${value}`) })),
          ]}
          value={view}
          onChange={(chosen) => setView('wardrobe', chosen)}
        />
      </Toolbar>
      {view === 'outfits' ? (
        <OutfitList />
      ) : (
        <PieceGrid key={view} type={view} arrangement={arrangement} onArrange={setArrangement} />
      )}
    </>
  );
}

export const wardrobeSegment: Segment = {
  Body,
  add: (navigator) =>
    navigator.navigate(useSegmentsStore.getState().wardrobe === 'outfits' ? 'OutfitEditor' : 'PieceEditor'),
};

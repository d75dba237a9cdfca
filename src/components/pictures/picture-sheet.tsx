import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/input-box';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Picture } from '@/components/ui/picture';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PICTURE_GROUPS, type PictureGroup, type PictureName } from '@/constants/pictures';
import { RADIUS, SIZE, SPACE, wash } from '@/constants/theme';
import { useSheet } from '@/hooks/use-sheet';
import { themedStyles } from '@/hooks/use-theme';
import { foldSearch } from '@/utils/text';

const GROUPS = Object.keys(PICTURE_GROUPS) as PictureGroup[];
const CELL_HEIGHT = SIZE.touch + SPACE.lg;

const groupOf = (picture: PictureName | null): PictureGroup =>
  GROUPS.find((group) => PICTURE_GROUPS[group].some((name) => name === picture)) ?? 'produce';

interface Props {
  value: PictureName | null;
  /** Offers to leave the choice to the app, as null. */
  optional: boolean;
  onPick(picture: PictureName | null): void;
}

/** The pictures in a grid, a group at a time or by name. One tap picks and closes. */
export function PictureSheet({ value, optional, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useSheet();
  const [group, setGroup] = useState(groupOf(value));
  const [typed, setTyped] = useState('');

  const wanted = foldSearch(typed);
  const shown = wanted
    ? Object.values(PICTURE_GROUPS)
        .flat()
        .filter((name) => foldSearch(t(`pictures.names.${name}`)).includes(wanted))
    : PICTURE_GROUPS[group];
  const pick = (picture: PictureName | null): void => {
    close();
    onPick(picture);
  };

  return (
    <Sheet
      title={t('pictures.title')}
      footer={
        optional &&
        value && <Button variant="secondary" label={t('pictures.automatic')} onPress={() => pick(null)} />
      }
    >
      <SearchBox label={t('pictures.search')} value={typed} onChangeText={setTyped} />
      {!wanted && (
        <ChoiceChips
          scrolls
          label={t('pictures.group')}
          options={GROUPS.map((one) => ({ value: one, label: t(`pictures.groups.${one}`) }))}
          value={group}
          onChange={setGroup}
        />
      )}
      <View style={styles.room}>
        {shown.length === 0 && <Caption align="center">{t('pictures.noMatch')}</Caption>}
        <View role="radiogroup" aria-label={t('pictures.title')} style={styles.grid}>
          {shown.map((name) => (
            <Touchable
              key={name}
              role="radio"
              label={t(`pictures.names.${name}`)}
              aria-checked={name === value}
              onPress={() => pick(name)}
              style={[styles.cell, name === value && styles.chosen]}
            >
              <Picture name={name} size={SIZE.touch} />
            </Touchable>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  // Taller than a phone, so that the sheet keeps its height, and its chips their place, from group to group.
  room: { minHeight: 12 * CELL_HEIGHT },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '20%',
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  chosen: { backgroundColor: wash(theme.accent, 'chosen'), borderWidth: 2, borderColor: theme.accentIcon },
}));

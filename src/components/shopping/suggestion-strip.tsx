import { type ReactElement, use } from 'react';
import { View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Surface } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { Suggestion } from '@/domain/shopping/suggestion';
import { itemKey } from '@/domain/stock/item';
import { useAtHome } from '@/hooks/shopping/use-at-home';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  suggestions: readonly Suggestion[] | undefined;
  onPick(suggestion: Suggestion): void;
  /** Holds the strip's room while it is empty, so the field under it stays put. */
  placeholder?: string;
}

/** What a name might be. The household's own things say what is at home of them. */
export function SuggestionStrip({ suggestions, onPick, placeholder }: Props): ReactElement | null {
  const styles = useStyles();
  const surface = use(Surface);
  const atHome = useAtHome();
  if (!suggestions?.length) {
    return placeholder ? (
      <View style={styles.room}>
        <Caption>{suggestions && placeholder}</Caption>
      </View>
    ) : null;
  }
  return (
    <ChipRow scrolls>
      {suggestions.map((suggestion) => (
        <Touchable
          key={itemKey(suggestion)}
          label={null}
          onPress={() => onPick(suggestion)}
          style={[styles.room, styles.suggestion, styles[surface]]}
        >
          <GoodPicture
            name={suggestion.name}
            picture={suggestion.picture}
            categoryId={suggestion.categoryId}
            size={28}
          />
          <View>
            <Text variant="row">
              {suggestion.name} <Caption>{suggestion.unit}</Caption>
            </Text>
            {suggestion.atHome && <Caption>{atHome(suggestion.atHome, suggestion.unit)}</Caption>}
          </View>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles((theme) => ({
  room: { justifyContent: 'center', minHeight: SIZE.row },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  page: { backgroundColor: theme.card },
  card: { backgroundColor: theme.page },
}));

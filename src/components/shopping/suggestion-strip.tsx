import { type ReactElement, use } from 'react';

import { Surface } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Suggestion } from '@/domain/shopping/suggestion';
import { itemKey } from '@/domain/stock/item';
import { themedStyles } from '@/hooks/use-theme';

import { useAtHome } from './use-at-home';

interface Props {
  suggestions: readonly Suggestion[] | undefined;
  onPick(suggestion: Suggestion): void;
}

/** One line high however many there are, so the field beside it stays put while a name is typed. */
export function SuggestionStrip({ suggestions, onPick }: Props): ReactElement | null {
  const styles = useStyles();
  const surface = use(Surface);
  const atHome = useAtHome();
  if (!suggestions?.length) return null;
  return (
    <ChipRow scrolls>
      {suggestions.map((suggestion) => (
        <Touchable
          key={itemKey(suggestion)}
          label={null}
          onPress={() => onPick(suggestion)}
          style={[styles.suggestion, styles[surface]]}
        >
          <Text variant="row">
            {suggestion.name} <Caption>{suggestion.unit}</Caption>
          </Text>
          <Caption>{atHome(suggestion)}</Caption>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles((theme) => ({
  suggestion: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.button },
  page: { backgroundColor: theme.card },
  card: { backgroundColor: theme.page },
}));

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { PERSON_COLOURS, type PersonDraft } from '@/domain/people/person';
import type { Form } from '@/hooks/use-form';
import { themedStyles } from '@/hooks/use-theme';

import { Avatar } from './avatar';

export function ColourField({ form }: { form: Form<Required<Omit<PersonDraft, 'id'>>> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [name, chosen] = useWatch({ control: form.control, name: ['name', 'colour'] });
  return (
    <FormRow stacked label={t('people.colour')}>
      <View role="radiogroup" aria-label={t('people.colour')} style={styles.swatches}>
        {PERSON_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            label={t(`people.colours.${colour}`)}
            aria-checked={colour === chosen}
            onPress={() => form.set('colour', colour)}
            style={[styles.ring, colour === chosen && styles.chosen]}
          >
            <Avatar size={34} person={{ colour, name: colour === chosen ? name : '' }} />
          </Touchable>
        ))}
      </View>
    </FormRow>
  );
}

const useStyles = themedStyles((theme) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACE.sm },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: theme.accentIcon },
}));

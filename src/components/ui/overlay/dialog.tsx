import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useBack } from '@/hooks/use-back';
import { themedStyles } from '@/hooks/use-theme';
import type { OpenDialog } from '@/store/dialog.store';

import { Button } from '../button';
import { Inline } from '../layout';
import { Text } from '../text';

/** Draws the question that `ask` put. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: OpenDialog): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useBack(true, () => answer(false));
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {message ? (
          <Text variant="prose" tone="secondary">
            {message}
          </Text>
        ) : null}
        <Inline>
          <View style={styles.half}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={() => answer(false)}
            />
          </View>
          <View style={styles.half}>
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </Inline>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: theme.card,
  },
  // Equal halves, or one above the other when a label needs more than half.
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
}));

import { type ReactElement, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBack } from '@/hooks/use-back';
import { useSheetExit } from '@/hooks/use-leave-guard';
import { SheetState } from '@/hooks/use-sheet';
import { useTheme } from '@/hooks/use-theme';
import { closeSheet, openSheet, topSheetOf, useSheetsStore } from '@/store/sheets.store';

function Cover(): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const state = use(SheetState);
  useBack(state === 'onTop', useSheetExit(false));
  if (state === 'closing') return null;
  return (
    <ActivityIndicator
      aria-label={t('photos.saving')}
      size="large"
      color={theme.accent}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
    />
  );
}

/** Covers the app for as long as it is mounted. A large picture takes a moment, and a quick Save would miss it. */
export function PhotoWait(): null {
  useEffect(() => {
    openSheet(<Cover />);
    const cover = topSheetOf(useSheetsStore.getState().sheets);
    return () => cover && closeSheet(cover.id);
  }, []);
  return null;
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetContext, SheetState } from '@/hooks/use-sheet';
import { useDialogStore } from '@/store/dialog.store';
import { noteActivity } from '@/store/idle.store';
import { closeSheet, type OpenSheet, topSheetOf, useSheetsStore } from '@/store/sheets.store';

import { Dialog } from './dialog';
import { ToastPill } from './toast';

/** The screens, and over them the open sheets, the dialog and the toast. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheetsStore((state) => state.sheets);
  const dialog = useDialogStore((state) => state.dialog);
  const top = topSheetOf(sheets);
  return (
    <View
      style={styles.window}
      onStartShouldSetResponderCapture={() => {
        noteActivity();
        return false;
      }}
    >
      <Layer active={!top && !dialog}>{children}</Layer>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} {...sheet} onTop={sheet === top && !dialog} />
      ))}
      {dialog && <Dialog {...dialog} />}
      <ToastPill overSheet={top !== undefined} />
    </View>
  );
}

function SheetLayer({ id, element, closing, onTop }: OpenSheet & { onTop: boolean }): ReactElement {
  const place = onTop ? 'onTop' : 'covered';
  return (
    <Layer active={onTop} leaving={closing}>
      <SheetContext value={{ close: () => closeSheet(id) }}>
        <SheetState value={closing ? 'closing' : place}>{element}</SheetState>
      </SheetContext>
    </Layer>
  );
}

interface LayerProps {
  /** Only the active layer can be heard. It covers the others, so they get no touches either. */
  active: boolean;
  /** Lets touches through to the layer beneath. `inert` is the browser's word for that. */
  leaving?: boolean;
  children: ReactNode;
}

function Layer({ active, leaving, children }: LayerProps): ReactElement {
  return (
    <View
      testID="layer"
      aria-hidden={!active}
      {...{ inert: leaving }}
      collapsable={false}
      style={[StyleSheet.absoluteFill, leaving && styles.leaving]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetContext } from '@/hooks/use-sheet';
import { useDialogStore } from '@/store/dialog.store';
import { closeSheet, type OpenSheet, topSheetOf, useSheetsStore } from '@/store/sheets.store';

import { Dialog } from './dialog';
import { ToastPill } from './toast';

/** The screens, and over them the open sheets, the dialog and the toast. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheetsStore((state) => state.sheets);
  const dialog = useDialogStore((state) => state.dialog);
  const top = topSheetOf(sheets);
  return (
    <View style={styles.window}>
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
  return (
    <Layer active={onTop}>
      <SheetContext value={{ close: () => closeSheet(id), closing, onTop }}>{element}</SheetContext>
    </Layer>
  );
}

/** Only the active layer can be touched, focused or heard. `inert` is the browser's word for that. */
function Layer({ active, children }: { active: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={!active}
      {...{ inert: !active }}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !active && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  covered: { pointerEvents: 'none' },
});

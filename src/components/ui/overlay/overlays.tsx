import type { ContextType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SheetContext, SheetState } from '@/hooks/use-sheet';
import { useDialogStore } from '@/store/dialog.store';
import { closeSheet, type OpenSheet, topSheetOf, useSheetsStore } from '@/store/sheets.store';

import { DoubleTapShield, FingerShield, noteTouch } from '../double-tap-shield';
import { Dialog } from './dialog';
import { EntryShield } from './entry-shield';
import { ToastPill } from './toast';

/** The screens, and over them the open sheets, the dialog and the toast. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const { sheets } = useSheetsStore();
  const dialog = useDialogStore((state) => state.dialog);
  const top = topSheetOf(sheets);

  const stateOf = (sheet: OpenSheet): SheetLayerProps['state'] => {
    if (sheet.closing) return 'closing';
    return sheet === top && !dialog ? 'onTop' : 'covered';
  };

  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      <Layer aria-hidden={!!(top ?? dialog)}>{children}</Layer>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} {...sheet} state={stateOf(sheet)} />
      ))}
      {dialog && <Dialog {...dialog} />}
      {dialog && <DoubleTapShield />}
      <ToastPill overSheet={top !== undefined} />
      <FingerShield />
    </View>
  );
}

interface SheetLayerProps extends OpenSheet {
  state: ContextType<typeof SheetState>;
}

function SheetLayer({ id, element, state }: SheetLayerProps): ReactElement {
  // It lets touches through, except under the finger that closed it. `inert` is the browser's word for that.
  const inert = state === 'closing';
  return (
    <>
      <Layer aria-hidden={state !== 'onTop'} {...{ inert }} style={inert && styles.untouchable}>
        <SheetContext value={{ close: () => closeSheet(id) }}>
          <SheetState value={state}>{element}</SheetState>
        </SheetContext>
        <EntryShield />
      </Layer>
      {inert && <DoubleTapShield />}
    </>
  );
}

/** It fills the window, so the layers under it get no touches. */
function Layer({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} testID="layer" collapsable={false} style={[StyleSheet.absoluteFill, style]} />;
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
});

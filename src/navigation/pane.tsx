import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

/** One of several tabs or segments that lie on top of each other. A hidden one keeps its state and its layout. */
export function Pane({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  const client = useQueryClient();
  const [failed, setFailed] = useState(false);
  if (failed && shown) setFailed(false);

  // A hidden pane that fails must not stop the app. It starts again when it is opened.
  const rethrowIfShown = ({ error }: { error: unknown }): null => {
    if (shown) throw error;
    return null;
  };
  const setAside = (): void => {
    client.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    setFailed(true);
  };

  return (
    <View
      testID="pane"
      aria-hidden={!shown}
      collapsable={false}
      style={[styles.pane, !shown && styles.hidden]}
    >
      {!failed && (
        <ErrorBoundary fallbackRender={rethrowIfShown} onError={setAside}>
          {children}
        </ErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...StyleSheet.absoluteFill, pointerEvents: 'auto' },
  // `contentVisibility` is the browser's word for neither drawing nor focusing what is inside.
  hidden: { opacity: 0, zIndex: -1, ...{ contentVisibility: 'hidden' } },
});

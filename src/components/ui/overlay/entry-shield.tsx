import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATION } from '@/constants/theme';

import { DoubleTapShield } from '../double-tap-shield';

/** Covers a sheet while it slides in, or the second half of a double tap would press a passing key. */
export function EntryShield(): ReactElement {
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArrived(true), DURATION.sheet);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      {!arrived && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <DoubleTapShield />
    </>
  );
}

import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/constants/theme';
import type { Settings } from '@/domain/settings';
import { useSettingsStore } from '@/store/settings.store';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** The setting, and the theme that it and the system come to. */
export function useChosenTheme(): [choice: Settings['theme'], theme: Theme] {
  const choice = useSettingsStore((state) => state.settings?.theme ?? 'system');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return [choice, THEMES[choice === 'system' ? system : choice]];
}

/** A stylesheet that depends on the theme, as a hook. It is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const stylesFor = (theme: Theme): Styles => {
    const styles = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

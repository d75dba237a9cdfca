import type { Shell } from '@/services/shell';

export const browserShell: Shell = {
  hideSplash: () => undefined,
  applyTheme(choice, background) {
    document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
    document.body.style.background = background;
  },
  tap: () => undefined,
  linkTo: (path) => location.origin + path,
};

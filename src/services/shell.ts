/** What surrounds the app's screens on a phone. */
export interface Shell {
  hideSplash(): void;
  /** Gives the keyboard, the system bars and the window behind the screens the app's theme. */
  applyTheme(choice: 'system' | 'light' | 'dark', background: string): void;
  /** A light haptic tap. */
  tap(): void;
  /** The full link to a path in the app, such as `/items/stock`. */
  linkTo(path: string): string;
}

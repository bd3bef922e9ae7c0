export interface Appearance {
  /** Themes what the system draws inside the app: the keyboard on iOS, pickers and text menus. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

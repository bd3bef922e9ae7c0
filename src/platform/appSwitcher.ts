export interface AppSwitcher {
  /** Covers the app's content in the system's app switcher. Set it again on each start. */
  setContentHidden(isHidden: boolean): void;
}

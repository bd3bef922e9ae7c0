export interface BackgroundFetch {
  /**
   * Sets the one task that the system runs in the background, at most every 15 minutes and for
   * about 30 seconds. Call it while the bundle loads: for a closed app, Android mounts no component.
   */
  registerTask(task: () => Promise<void>): void;
}

export interface SystemSettings {
  /** Opens this app's page in the system's Settings, where a denied permission can be granted. */
  open(): Promise<void>;
}

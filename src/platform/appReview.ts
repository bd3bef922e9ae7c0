export interface AppReview {
  /** Asks for the store's rating dialog. The system may show nothing and does not say so. */
  requestReview(): Promise<void>;
}

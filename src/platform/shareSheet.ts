export interface SharedFile {
  /** A URI from `FileStore.download` or `ViewCapture.capturePng`. */
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<'shared' | 'dismissed'>;
}

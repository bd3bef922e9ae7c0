export interface ChunkUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The text parts of the multipart body. The byte range follows them as the part `file`. */
  fields: Record<string, string>;
  fileName: string;
  byteOffset: number;
  byteCount: number;
  /** Receives the fraction of this request that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ChunkUploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The name that the share sheet shows. */
  fileName: string;
  /** `totalBytes` is null if the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
  signal?: AbortSignal;
}

export interface DownloadResponse {
  status: number;
  /** A temporary file with the response body, whatever the status. */
  uri: string;
}

/** App-private files, excluded from backups. */
export interface FileStore {
  /** Returns a URI for `CachedImage` or `VideoPlayer`, valid until the app restarts. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Does nothing if the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every stored and downloaded file. */
  clear(): Promise<void>;
  /** Resolves for every HTTP status. Rejects on a network failure, timeout or unreadable file. */
  uploadChunk(request: ChunkUploadRequest): Promise<ChunkUploadResponse>;
  /** Replaces the previous download. Resolves for every HTTP status; rejects if aborted or cut. */
  download(request: DownloadRequest): Promise<DownloadResponse>;
  /** Deletes the last download, complete or partial. Starting the app does the same. */
  deleteDownload(): Promise<void>;
}

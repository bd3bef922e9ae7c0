import type { LocalMedia, MediaKind, MediaRejection, PickResult } from './mediaPicker';

export type PreparedMedia = LocalMedia | MediaRejection['reason'];

export interface SelectedFile {
  kind: MediaKind;
  prepare(): Promise<PreparedMedia>;
}

/** Prepares one file at a time, since phones have few hardware video encoders. */
export async function prepareSelection(files: SelectedFile[]): Promise<PickResult> {
  const media: LocalMedia[] = [];
  const rejections: MediaRejection[] = [];
  for (const { kind, prepare } of files) {
    const prepared = await prepare().catch(() => 'unreadable' as const);
    if (typeof prepared === 'string') {
      rejections.push({ kind, reason: prepared });
    } else {
      media.push(prepared);
    }
  }
  return { status: 'picked', media, rejections };
}

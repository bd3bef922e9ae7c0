import { useEffect, useRef, useState } from 'react';

import { MAX_MEDIA_MEGABYTES, MAX_VIDEO_DURATION_SEC } from '../platform/mediaLimits';
import type { LocalMedia, MediaRejection, PickRequest, PickResult } from '../platform/mediaPicker';
import { useServices } from '../platform/ServicesProvider';
import { getErrorMessage } from '../services/api/errorMessages';
import { useAppDispatch } from '../store/hooks';
import { deleteLocalMedia } from '../store/uploads/localFiles';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

const PERMISSION_EXPLANATIONS = {
  library: {
    title: 'Allow photo access',
    message:
      'Threefold needs access to your photos to add one here. You can turn it on in Settings.',
  },
  camera: {
    title: 'Allow camera access',
    message:
      'Threefold needs your camera to take a photo or video. You can turn it on in Settings.',
  },
};

function describeRejection({ kind, reason }: MediaRejection): string {
  switch (reason) {
    case 'tooLong':
      return `That video is too long. The limit is ${MAX_VIDEO_DURATION_SEC} seconds.`;
    case 'tooLarge':
      return `That ${kind} is too large. The limit is ${MAX_MEDIA_MEGABYTES[kind]} MB.`;
    case 'unreadable':
      return `That ${kind} couldn't be read. Choose another.`;
  }
}

export interface MediaPickerControl {
  /** True until the picked files are resized or compressed, which takes seconds for a video. */
  isPicking: boolean;
  pickMedia(request: PickRequest): Promise<void>;
}

/**
 * Opens the library or the camera, and tells the user about each failure. `onPicked` receives the
 * accepted files, at least one, and owns them. Files that arrive after unmounting are deleted.
 */
export function useMediaPicker(onPicked: (media: LocalMedia[]) => void): MediaPickerControl {
  const { crashReporter, mediaPicker, systemSettings } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  // The caller's state can change while the picker is open, so its newest callback gets the files.
  const receiveMedia = useRef(onPicked);
  useEffect(() => {
    receiveMedia.current = onPicked;
    return () => {
      receiveMedia.current = media => media.forEach(item => dispatch(deleteLocalMedia(item)));
    };
  }, [dispatch, onPicked]);

  async function offerSettings({ source }: PickRequest): Promise<void> {
    const isConfirmed = await confirm({
      ...PERMISSION_EXPLANATIONS[source],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await systemSettings.open();
    }
  }

  function handleResult(result: PickResult, request: PickRequest): void {
    switch (result.status) {
      case 'permissionDenied':
        void offerSettings(request);
        break;
      case 'cameraUnavailable':
        showToast("The camera isn't available. Choose from your library instead.", 'error');
        break;
      case 'picked':
        if (result.rejections.length > 0) {
          showToast([...new Set(result.rejections.map(describeRejection))].join('\n'), 'error');
        }
        if (result.media.length > 0) {
          receiveMedia.current(result.media);
        }
    }
  }

  async function pickMedia(request: PickRequest): Promise<void> {
    if (mediaPicker.isOpen()) {
      return;
    }
    setIsPicking(true);
    try {
      handleResult(await mediaPicker.pickMedia(request), request);
    } catch (error) {
      crashReporter.reportError(error);
      showToast(getErrorMessage(error), 'error');
    }
    setIsPicking(false);
  }

  return { isPicking, pickMedia };
}

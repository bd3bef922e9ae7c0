import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { MediaPreview } from '../../components/media/MediaPreview';
import { Banner } from '../../components/states/Banner';
import { Spinner } from '../../components/states/Spinner';
import { useMediaSource, type MediaSource } from '../../hooks/useMediaSource';
import type { CachedImageProps } from '../../platform/cachedImage';
import { useServices } from '../../platform/ServicesProvider';
import { isLocalMedia, type EntryMedia } from '../../services/sync/draft';
import { selectIsLocked } from '../../store/appLockSlice';
import { useAppSelector } from '../../store/hooks';
import { createStyles } from '../../theme/createStyles';
import { ZoomView, type ZoomProps } from './ZoomView';

const FAILURE_MESSAGES = {
  photo: "We couldn't load the full-size photo.",
  video: "We couldn't play this video.",
};

interface FullSizeMediaProps extends ZoomProps {
  media: EntryMedia;
  label: string;
}

/** A zoomable photo or a playing video. Its thumbnail shows until it has loaded. */
export function FullSizeMedia(props: FullSizeMediaProps): ReactElement {
  return isLocalMedia(props.media) ? (
    <DeviceMedia {...props} fileName={props.media.fileName} />
  ) : (
    <ServerMedia {...props} url={props.media.url} />
  );
}

function ServerMedia({ url, ...props }: FullSizeMediaProps & { url: string }): ReactElement {
  return <MediaContent {...props} {...useMediaSource(url)} />;
}

function DeviceMedia({
  fileName,
  ...props
}: FullSizeMediaProps & { fileName: string }): ReactElement {
  const { files } = useServices();
  const [status, setStatus] = useState<MediaSource['status']>('loading');
  return (
    <MediaContent
      {...props}
      attemptKey={fileName}
      status={status}
      sourceProps={{
        uri: files.getUri(fileName),
        onLoad: () => setStatus('loaded'),
        onError: () => setStatus('failed'),
      }}
      reload={() => setStatus('loading')}
    />
  );
}

interface MediaContentProps extends FullSizeMediaProps, Omit<MediaSource, 'sourceProps'> {
  sourceProps: Pick<CachedImageProps, 'uri' | 'headers' | 'onLoad' | 'onError'>;
}

function MediaContent({
  media,
  label,
  attemptKey,
  status,
  sourceProps,
  reload,
  ...zoomProps
}: MediaContentProps): ReactElement {
  const styles = useStyles();
  const { CachedImage, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  const hasFailed = status === 'failed';
  const contentProps = {
    ...sourceProps,
    accessibilityLabel: label,
    style: StyleSheet.absoluteFill,
  };
  const preview = status !== 'loaded' && (
    <MediaPreview media={media} resizeMode="contain" hasPlaceholder={false} />
  );

  return (
    <View style={styles.page}>
      {hasFailed && <Icon name="image-off-outline" size={48} color="textSubtle" />}
      {media.kind === 'photo' ? (
        <ZoomView aspectRatio={media.width / media.height} {...zoomProps}>
          {preview}
          {!hasFailed && <CachedImage key={attemptKey} resizeMode="contain" {...contentProps} />}
        </ZoomView>
      ) : (
        <>
          {/* The iOS full-screen player is above the lock screen, so pausing would not hide it. */}
          {!hasFailed && !isLocked && (
            <VideoPlayer key={attemptKey} isPaused={!isFocused} {...contentProps} />
          )}
          {preview}
        </>
      )}
      {status === 'loading' && (
        <View style={styles.spinner}>
          <Spinner color="onScrim" />
        </View>
      )}
      {hasFailed && (
        <View style={styles.failure}>
          <Banner
            variant="inset"
            icon="alert-circle-outline"
            message={FAILURE_MESSAGES[media.kind]}
            action={{ label: 'Retry', onPress: reload }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  failure: { position: 'absolute', right: spacing.lg, bottom: spacing.sm, left: spacing.lg },
}));

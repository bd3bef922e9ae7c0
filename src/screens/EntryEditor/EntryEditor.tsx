import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TextButton } from '../../components/TextButton';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import type { OwnEntry } from '../../hooks/useOwnEntry';
import { useCurrentUser } from '../../hooks/useSession';
import { useGetCommunityQuery, type Emotion } from '../../services/api/generated';
import { getRefusedMediaKey, type EntryVersion } from '../../services/sync/draft';
import type { Audience } from '../../utils/visibility';
import { AudienceBar } from './AudienceBar';
import { CommunityPromptBanner, RefusalBanner } from './EditorBanners';
import { EmotionCard } from './EmotionCard';
import { ItemsCard, type ItemsCardHandle } from './ItemsCard';
import { MediaCard } from './MediaCard';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';
import { useCommunityPostConfirmation } from './useCommunityPostConfirmation';
import { useEditorActions } from './useEditorActions';
import { useEntryForm } from './useEntryForm';

interface EntryEditorProps {
  title: string;
  ownEntry: OwnEntry;
  /** Applies to a new entry only. */
  initialEmotion?: Emotion;
  /** The community whose Post button opened the editor. */
  communityId?: string;
}

function useCommunityAudience(communityId: string | undefined): Audience | undefined {
  const { currentData } = useGetCommunityQuery(communityId ? { id: communityId } : skipToken);
  const communityName = currentData?.name;
  return useMemo(
    () => (communityId ? { visibility: 'community', communityId, communityName } : undefined),
    [communityId, communityName],
  );
}

export function EntryEditor({
  title,
  ownEntry,
  initialEmotion,
  communityId,
}: EntryEditorProps): ReactElement {
  const { defaultVisibility } = useCurrentUser();
  const communityAudience = useCommunityAudience(communityId);
  const emptyVersion = useMemo((): EntryVersion => {
    const audience = communityAudience ?? { visibility: defaultVisibility };
    return { content: { items: [], emotion: initialEmotion, media: [], ...audience } };
  }, [communityAudience, defaultVisibility, initialEmotion]);

  const form = useEntryForm(ownEntry.date, ownEntry.savedVersion ?? emptyVersion);
  const { updateContent } = form;
  const { content } = form.version;
  const mediaPicker = useMediaPicker(pickedMedia =>
    updateContent(({ media }) => ({ media: [...media, ...pickedMedia] })),
  );
  const itemsCardRef = useRef<ItemsCardHandle>(null);
  const [leaveAttempt, setLeaveAttempt] = useState<{ leave(): void }>();
  // A video that is still being compressed may be the only copy of a recording.
  const { allowLeaving } = useLeaveGuard(form.hasChanges || mediaPicker.isPicking, leave =>
    setLeaveAttempt({ leave }),
  );
  const { pendingAction, handleSave, handleDelete } = useEditorActions(ownEntry, form, {
    allowLeaving,
    onItemsMissing: () => itemsCardRef.current?.showMissingItemError(),
  });
  useCommunityPostConfirmation(pendingAction ? undefined : communityAudience, form);

  return (
    <>
      <StackHeader
        title={title}
        backVariant="close"
        actions={
          <Button
            label="Save"
            size="small"
            isPending={pendingAction === 'save'}
            // A save while a video is being compressed would leave the video out.
            disabled={pendingAction === 'delete' || mediaPicker.isPicking}
            onPress={handleSave}
          />
        }
      />
      <OfflineBanner message="Offline. You can still save." />
      <FormScrollView>
        {ownEntry.draft && <RefusalBanner draft={ownEntry.draft} />}
        {content.communityId !== undefined && (
          <CommunityPromptBanner communityId={content.communityId} />
        )}
        <ItemsCard ref={itemsCardRef} items={content.items} updateContent={updateContent} />
        <EmotionCard emotion={content.emotion} updateContent={updateContent} />
        <MediaCard
          media={content.media}
          refusedMediaKey={ownEntry.draft && getRefusedMediaKey(ownEntry.draft)}
          updateContent={updateContent}
          {...mediaPicker}
        />
        {ownEntry.savedVersion && pendingAction !== 'save' && (
          <TextButton
            label={pendingAction === 'delete' ? 'Deleting…' : 'Delete entry'}
            color="error"
            disabled={pendingAction === 'delete'}
            onPress={handleDelete}
          />
        )}
      </FormScrollView>
      <AudienceBar audience={content} updateContent={updateContent} />
      <UnsavedChangesSheet
        date={ownEntry.date}
        isOpen={leaveAttempt !== undefined}
        isPickingMedia={mediaPicker.isPicking}
        onLeave={() => leaveAttempt?.leave()}
        onStay={() => setLeaveAttempt(undefined)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardHeader } from '../../components/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { Banner } from '../../components/states/Banner';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch } from '../../store/hooks';
import { autosaveDiscarded } from '../../store/journal/autosavesSlice';
import type { LocalDate } from '../../utils/dates';

interface UnsavedChangesSheetProps {
  date: LocalDate;
  isOpen: boolean;
  isPickingMedia: boolean;
  onLeave(): void;
  onStay(): void;
}

/** Asks whether to keep the date's autosave when the editor closes without a save. */
export function UnsavedChangesSheet({
  date,
  isOpen,
  isPickingMedia,
  onLeave,
  onStay,
}: UnsavedChangesSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function discardChanges(): void {
    dispatch(autosaveDiscarded(date));
    onLeave();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onStay}>
      <CardHeader icon="pencil-outline" title="Not saved yet" />
      <AppText color="textMuted">
        You can finish later. Until you save, your changes stay on this phone and nobody else sees
        them.
      </AppText>
      {isPickingMedia && (
        <Banner
          variant="inset"
          icon="alert-circle-outline"
          message="A photo or video is still being added. If you close now, it is left out."
        />
      )}
      <Button label="Finish later" onPress={onLeave} />
      <Button label="Keep editing" variant="secondary" onPress={onStay} />
      <TextButton label="Discard changes" color="error" onPress={discardChanges} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import type { MediaPickerControl } from '../../hooks/useMediaPicker';
import { ActionMenu } from '../overlays/ActionMenu';

interface PhotoMenuProps extends Pick<MediaPickerControl, 'pickMedia'> {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Adds a Remove action. */
  onRemove?: () => void;
}

/** Asks for the source of one photo. */
export function PhotoMenu({ pickMedia, onRemove, ...menuProps }: PhotoMenuProps): ReactElement {
  return (
    <ActionMenu
      {...menuProps}
      actions={[
        {
          label: 'Choose from library',
          icon: 'image-outline',
          onPress: () => pickMedia({ source: 'library', kind: 'photo', maxCount: 1 }),
        },
        {
          label: 'Take a photo',
          icon: 'camera-outline',
          onPress: () => pickMedia({ source: 'camera', kind: 'photo' }),
        },
        onRemove !== undefined && {
          label: 'Remove photo',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: onRemove,
        },
      ]}
    />
  );
}

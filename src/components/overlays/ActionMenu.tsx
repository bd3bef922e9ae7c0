import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { CardHeader } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** `false` elements are skipped, so an action can be written as `isAuthor && { ... }`. */
  actions: readonly (MenuAction | false)[];
}

/** A sheet of actions. It closes before it runs the chosen one. */
export function ActionMenu({ isOpen, onClose, title, actions }: ActionMenuProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {title !== undefined && <CardHeader title={title} />}
      <View>
        {actions
          .filter(action => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

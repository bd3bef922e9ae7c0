import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '../IconButton';
import { ActionMenu, type MenuAction } from './ActionMenu';

interface MenuButtonProps {
  /** Read by screen readers. */
  label: string;
  /** The heading of the menu. */
  title?: string;
  disabled?: boolean;
  actions: readonly (MenuAction | false)[];
  /** `outlined` suits a header, `plain` a card or row. */
  variant?: 'outlined' | 'plain';
  style?: StyleProp<ViewStyle>;
}

/** The three-dot button with its ActionMenu. In a recycled list cell, key it by the item's id. */
export function MenuButton({
  title,
  actions,
  variant = 'plain',
  ...buttonProps
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="dots-horizontal"
        variant={variant}
        color={variant === 'plain' ? 'textSubtle' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}

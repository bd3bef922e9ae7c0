import { useState, type ReactElement } from 'react';

import { createStyles } from '../../theme/createStyles';
import { countCodePoints } from '../../utils/text';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

const COLLAPSED_LINE_COUNT = 2;
/** About four lines. Collapsing fewer would save less than the button's height. */
const MAX_UNCOLLAPSED_LENGTH = 160;

/** A long description starts collapsed, so that the buttons below it stay on a small screen. */
export function CommunityDescription({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && countCodePoints(text) > MAX_UNCOLLAPSED_LENGTH;
  return (
    <>
      <AppText color="textMuted" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <TextButton label="Read more" style={styles.button} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The touch target overlaps the gaps around it.
  button: { alignSelf: 'flex-start', marginVertical: -spacing.md },
}));

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  /** A section label above the group. */
  title?: string;
  children: ReactNode;
}

/** A rounded surface with a divider between its direct children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionLabel title={title} />}
      <View style={[styles.surface, styles.top, styles.bottom, styles.raised]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a ListGroup, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, spacing }) => ({
  surface: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.listGroup,
    borderTopRightRadius: radius.listGroup,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.listGroup,
    borderBottomRightRadius: radius.listGroup,
  },
  raised: { boxShadow: shadow },
  divider: { height: 1, backgroundColor: colors.divider },
}));

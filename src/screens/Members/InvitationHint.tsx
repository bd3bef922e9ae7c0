import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import type { Community } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { isolateDirection } from '../../utils/isolateDirection';

/** Tells the only member how others get in. */
export function InvitationHint({ community }: { community: Community }): ReactElement {
  const styles = useStyles();
  const nextStep =
    community.joinMode === 'open'
      ? 'They can join right away.'
      : 'Their requests will wait for you here.';
  return (
    <Card style={styles.card}>
      <CardHeader icon="account-plus-outline" title="It's just you so far" />
      <AppText color="textMuted">
        Ask friends to search for “{isolateDirection(community.name)}” in Communities. {nextStep}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { marginBottom: spacing.lg } }));

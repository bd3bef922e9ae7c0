import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { TextSkeleton } from '../../components/states/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useGetAnnouncementQuery } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactElement {
  const styles = useStyles();
  const announcementQuery = useGetAnnouncementQuery({ id: route.params.announcementId });
  return (
    <Screen>
      <StackHeader title="News" />
      <OfflineBanner />
      <QueryView query={announcementQuery} skeleton={<TextSkeleton count={2} />}>
        {({ title, body, createdAt }) => (
          <ScreenScrollView>
            <Card variant="tonal" style={styles.card}>
              <View style={styles.sender}>
                <LogoMark size={40} />
                <View style={styles.senderTexts}>
                  <AppText weight="bold">From Threefold</AppText>
                  <AppText variant="metadata" color="textMuted">
                    {format(parseISO(createdAt), 'MMMM d, yyyy')}
                  </AppText>
                </View>
              </View>
              <AppText role="heading" variant="tabTitle">
                {title}
              </AppText>
            </Card>
            <Card style={styles.card}>
              <AppText selectable variant="entry">
                {body}
              </AppText>
            </Card>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.xl },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderTexts: { flex: 1 },
}));

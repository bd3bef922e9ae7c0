import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LogoMark } from '../../components/LogoMark';
import { TextButton } from '../../components/TextButton';
import { createStyles } from '../../theme/createStyles';

export function FeedEnd({ onFindPeople }: { onFindPeople: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <LogoMark size={36} />
      <AppText variant="cardTitle" align="center" style={styles.title}>
        That's everything for now
      </AppText>
      <TextButton hasChevron label="Find more people" onPress={onFindPeople} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', paddingTop: spacing.xxl },
  title: { marginTop: spacing.sm },
}));

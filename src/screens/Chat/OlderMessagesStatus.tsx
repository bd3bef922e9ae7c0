import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/states/Banner';
import { Spinner } from '../../components/states/Spinner';
import { TextButton } from '../../components/TextButton';
import { createStyles } from '../../theme/createStyles';

interface OlderMessagesStatusProps {
  request: { isLoading: boolean; isError: boolean };
  onLoad(): void;
}

export function OlderMessagesStatus({ request, onLoad }: OlderMessagesStatusProps): ReactElement {
  const styles = useStyles();
  if (request.isError) {
    // One line, as high as the spinner that it replaces: more would start above the visible rows.
    return (
      <Banner
        variant="inset"
        icon="alert-circle-outline"
        message="We couldn't load more."
        action={{ label: 'Retry', onPress: onLoad }}
      />
    );
  }
  return (
    <View style={styles.status}>
      {request.isLoading ? (
        <Spinner />
      ) : (
        <TextButton label="Show earlier messages" onPress={onLoad} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize }) => ({
  status: { alignItems: 'center', justifyContent: 'center', minHeight: minTouchSize },
}));

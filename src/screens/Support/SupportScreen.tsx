import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Banner } from '../../components/states/Banner';
import { useToast } from '../../hooks/useToast';
import { createStyles } from '../../theme/createStyles';

const HELPLINES = [
  { region: 'United States and Canada', instruction: 'Call or text', phoneNumber: '988' },
  { region: 'UK and Ireland', instruction: 'Call Samaritans at', phoneNumber: '116 123' },
  { region: 'Australia', instruction: 'Call Lifeline at', phoneNumber: '13 11 14' },
];
const DIRECTORY_HOST = 'findahelpline.com';

export function SupportScreen(): ReactElement {
  const styles = useStyles();
  const showToast = useToast();

  function openUrl(url: string, failureMessage: string): void {
    Linking.openURL(url).catch(() => showToast(failureMessage, 'info'));
  }

  return (
    <Screen>
      <StackHeader title="Support" />
      <ScreenScrollView>
        <Card variant="tonal" style={styles.introduction}>
          <Icon name="hand-heart-outline" size={40} color="primaryText" />
          <AppText role="heading" variant="tabTitle" align="center">
            You don't have to carry it alone
          </AppText>
          <AppText color="textMuted" align="center">
            Some days are too heavy for gratitude, and that's okay. Talking to someone can help.
          </AppText>
        </Card>
        <Banner
          variant="inset"
          icon="phone-alert-outline"
          message="If you or someone else is in danger, call your local emergency number now."
        />
        <ListGroup title="Talk to someone, day or night">
          {HELPLINES.map(({ region, instruction, phoneNumber }) => (
            <ListRow
              key={region}
              icon="phone-outline"
              title={region}
              subtitle={`${instruction} ${phoneNumber}`}
              onPress={() =>
                openUrl(
                  `tel:${phoneNumber.replaceAll(' ', '')}`,
                  `Dial ${phoneNumber} from any phone.`,
                )
              }
            />
          ))}
          <ListRow
            role="link"
            icon="earth"
            title="Anywhere else"
            subtitle={DIRECTORY_HOST}
            onPress={() =>
              openUrl(`https://${DIRECTORY_HOST}`, `Visit ${DIRECTORY_HOST} in a browser.`)
            }
          />
        </ListGroup>
        <Card>
          <CardHeader icon="account-heart-outline" title="Tell someone you trust" />
          <AppText color="textMuted">
            A friend, a relative or your doctor is a good place to start. You don't need the right
            words. “I'm having a hard time. Can we talk?” is enough.
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
}));

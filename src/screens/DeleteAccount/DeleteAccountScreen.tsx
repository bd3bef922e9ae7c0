import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { RequestBanner } from '../../components/states/RequestBanner';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteAccount } from './useDeleteAccount';

function validateConfirmation(text: string): string | undefined {
  return text.trim().toUpperCase() === 'DELETE' ? undefined : 'Type the word DELETE.';
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { deleteAccount, error } = useDeleteAccount();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { confirmation: '' },
  });

  return (
    <Screen>
      <StackHeader title="Delete account" />
      <RequestBanner error={error} offlineMessage="Offline. Reconnect to delete your account." />
      <FormScrollView>
        <Card>
          <CardHeader icon="book-heart-outline" title="Keep a copy first?" />
          <AppText color="textMuted">
            Once your account is gone, nobody can bring your journal back.
          </AppText>
          <Button
            label="Export my journal"
            icon="tray-arrow-down"
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('ExportJournal')}
          />
        </Card>
        <ListGroup title="What happens">
          <ListRow
            icon="eye-off-outline"
            title="You're hidden at once"
            subtitle="And signed out on every device."
          />
          <ListRow
            icon="trash-can-outline"
            title="Everything is erased"
            subtitle="Entries, drafts, photos, videos, comments, likes and conversations."
          />
          <ListRow
            icon="account-group-outline"
            title="Communities carry on"
            subtitle="One that you lead passes to another member, or closes if it has none."
          />
        </ListGroup>
        <Card>
          <FormTextField
            control={control}
            name="confirmation"
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            validate={validateConfirmation}
          />
          <Button
            label="Delete my account"
            variant="destructive"
            disabled={!formState.isValid}
            isPending={formState.isSubmitting}
            onPress={handleSubmit(deleteAccount)}
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}

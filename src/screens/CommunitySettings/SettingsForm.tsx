import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CommunityFields } from '../../components/communities/CommunityFields';
import {
  useCommunityForm,
  type CommunitySettings,
} from '../../components/communities/useCommunityForm';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { RequestBanner } from '../../components/states/RequestBanner';
import { Spinner } from '../../components/states/Spinner';
import { useConfirm } from '../../hooks/useConfirm';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useFocusGuard } from '../../hooks/useFocusGuard';
import { useToast } from '../../hooks/useToast';
import { useUpdateCommunityMutation } from '../../services/api/communitiesApi';
import { useDeleteCommunityMutation, type Community } from '../../services/api/generated';

export function SettingsForm({ community }: { community: Community }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runIfFocused = useFocusGuard();
  const sendConfirmedRequest = useConfirmedRequest();
  const [updateCommunity] = useUpdateCommunityMutation();
  const [deleteCommunity, { isLoading: isDeleting }] = useDeleteCommunityMutation();
  const { id, name } = community;
  const form = useCommunityForm({
    community,
    saveSettings,
    onSaved: () => {
      runIfFocused(navigation.goBack);
      showToast('Community saved');
    },
  });

  function confirmOpening(): Promise<boolean> {
    return confirm({
      title: `Open ${name} to all?`,
      message:
        'Anyone will be able to join and read every earlier post and message. People waiting to join are let in, unless they were removed before.',
      confirmLabel: 'Open',
    });
  }

  async function saveSettings(settings: CommunitySettings): Promise<Community | undefined> {
    const isOpening = settings.joinMode === 'open' && community.joinMode !== 'open';
    if (isOpening && !(await confirmOpening())) {
      return undefined;
    }
    return updateCommunity({ id, updateCommunityRequest: settings }).unwrap();
  }

  function handleDelete(): Promise<void> {
    return sendConfirmedRequest({
      title: `Delete ${name}?`,
      message:
        "The community and its group chat are deleted for everyone. Your posts and theirs become private and stay in each person's journal. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
      sendRequest: () => deleteCommunity({ id }),
      successMessage: 'Community deleted',
      onSuccess: () => {
        form.allowLeaving();
        navigation.dispatch(StackActions.popToTop());
      },
    });
  }

  const saveButton = (
    <Button
      label="Save"
      size="small"
      disabled={!form.isDirty || form.cover.isPicking}
      isPending={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  return (
    <Screen>
      <StackHeader title="Settings" subtitle={name} actions={saveButton} />
      <RequestBanner error={form.error} offlineMessage="Offline. Reconnect to save your changes." />
      <FormScrollView>
        <CommunityFields form={form} communityId={id} />
        <ListGroup title="Step down or close">
          <ListRow
            icon="crown-outline"
            title="Transfer leadership"
            subtitle={form.isDirty ? 'Save your changes first.' : 'You stay on as a Co-Leader.'}
            disabled={form.isDirty}
            onPress={() => navigation.navigate('TransferLeadership', { communityId: id })}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete community"
            isDestructive
            disabled={isDeleting}
            trailing={isDeleting ? <Spinner /> : null}
            onPress={handleDelete}
          />
        </ListGroup>
      </FormScrollView>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CommunityFields } from '../../components/communities/CommunityFields';
import {
  useCommunityForm,
  type CommunitySettings,
} from '../../components/communities/useCommunityForm';
import { FormBottomBar } from '../../components/forms/FormBottomBar';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { RequestBanner } from '../../components/states/RequestBanner';
import { useFocusGuard } from '../../hooks/useFocusGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesProvider';
import { useUpdateCommunityMutation } from '../../services/api/communitiesApi';
import { useCreateCommunityMutation, type Community } from '../../services/api/generated';
import { createUuid } from '../../utils/createUuid';

export function CreateCommunityScreen({
  navigation,
}: ScreenProps<'CreateCommunity'>): ReactElement {
  const { random } = useServices();
  const runIfFocused = useFocusGuard();
  const [clientId] = useState(() => createUuid(random));
  const [createCommunity, { isUninitialized: isFirstAttempt }] = useCreateCommunityMutation();
  const [updateCommunity] = useUpdateCommunityMutation();

  async function saveSettings({ coverMediaId, ...values }: CommunitySettings): Promise<Community> {
    const community = await createCommunity({
      createCommunityRequest: { ...values, clientId, coverMediaId: coverMediaId ?? undefined },
    }).unwrap();
    if (isFirstAttempt) {
      return community;
    }
    // If only the response to an earlier attempt was lost, the server has kept that attempt's values.
    return updateCommunity({
      id: community.id,
      updateCommunityRequest: { ...values, coverMediaId: coverMediaId ?? null },
    }).unwrap();
  }

  const form = useCommunityForm({
    saveSettings,
    onSaved: ({ id }) =>
      runIfFocused(() =>
        navigation.popTo('Tabs', {
          screen: 'CommunitiesTab',
          params: { screen: 'CommunityHome', params: { communityId: id } },
        }),
      ),
  });

  return (
    <Screen>
      <StackHeader title="New community" backVariant="close" />
      <RequestBanner
        error={form.error}
        offlineMessage="Offline. Reconnect to create a community."
      />
      <FormScrollView>
        <CommunityFields form={form} />
      </FormScrollView>
      <FormBottomBar>
        <Button
          label="Create community"
          disabled={form.cover.isPicking}
          isPending={form.isSubmitting}
          onPress={form.submitForm}
        />
      </FormBottomBar>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ListRow } from '../../components/lists/ListRow';
import { Spinner } from '../../components/states/Spinner';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../platform/ServicesProvider';
import { getErrorMessage } from '../../services/api/errorMessages';
import { generatedApi } from '../../services/api/generated';

/** The operator's address is a server setting, which arrives with each legal document. */
export function ContactRow(): ReactElement {
  const showToast = useToast();
  const { clipboard } = useServices();
  const [fetchDocument, { isFetching }] = generatedApi.useLazyGetLegalDocumentQuery();

  async function handlePress(): Promise<void> {
    const prefersCachedValue = true;
    const { data, error } = await fetchDocument({ document: 'terms' }, prefersCachedValue);
    if (!data) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    // This rejects on a phone without a mail app.
    await Linking.openURL(`mailto:${data.contactEmail}`).catch(() => {
      clipboard.copyText(data.contactEmail);
      showToast(`Copied our address: ${data.contactEmail}`, 'info');
    });
  }

  return (
    <ListRow
      icon="message-question-outline"
      title="Contact us"
      trailing={isFetching ? <Spinner /> : undefined}
      onPress={handlePress}
    />
  );
}

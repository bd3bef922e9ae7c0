import type { ReactElement } from 'react';

import { ListRow } from '../../components/lists/ListRow';
import { Spinner } from '../../components/states/Spinner';
import { useComposeEmail } from '../../hooks/useComposeEmail';
import { useErrorToast } from '../../hooks/useErrorToast';
import { generatedApi } from '../../services/api/generated';

/** The operator's address is a server setting, which arrives with each legal document. */
export function ContactRow(): ReactElement {
  const showError = useErrorToast();
  const composeEmail = useComposeEmail();
  const [fetchDocument, { isFetching }] = generatedApi.useLazyGetLegalDocumentQuery();

  async function handlePress(): Promise<void> {
    const prefersCachedValue = true;
    const { data, error } = await fetchDocument({ document: 'terms' }, prefersCachedValue);
    if (data) {
      await composeEmail(data.contactEmail);
    } else {
      showError(error);
    }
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

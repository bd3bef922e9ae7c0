import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { ItemNumber } from '../../components/journal/ItemNumber';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { TextSkeleton } from '../../components/states/Skeleton';
import { useComposeEmail } from '../../hooks/useComposeEmail';
import type { ScreenProps } from '../../navigation/routes';
import { useGetLegalDocumentQuery, type LegalDocumentName } from '../../services/api/generated';
import { formatLocalDate } from '../../utils/dates';

const TITLES: Record<LegalDocumentName, string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const composeEmail = useComposeEmail();
  const query = useGetLegalDocumentQuery(route.params);
  return (
    <Screen>
      <StackHeader title={TITLES[route.params.document]} />
      <QueryView query={query} skeleton={<TextSkeleton />}>
        {({ updatedOn, sections, contactEmail }) => (
          <ScreenScrollView>
            <AppText variant="metadata" color="textSubtle" align="center">
              Updated {formatLocalDate(updatedOn, 'MMMM d, yyyy')}
            </AppText>
            {sections.map(({ heading, paragraphs }, index) => (
              <Card key={heading}>
                <CardHeader title={heading} leading={<ItemNumber number={index + 1} />} />
                {paragraphs.map(paragraph => (
                  <AppText key={paragraph} color="textMuted">
                    {paragraph}
                  </AppText>
                ))}
              </Card>
            ))}
            <ListGroup title="Questions?">
              <ListRow
                icon="email-outline"
                title="Write to us"
                subtitle={contactEmail}
                onPress={() => composeEmail(contactEmail)}
              />
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

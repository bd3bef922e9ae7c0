import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { TextSkeleton } from '../../components/states/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useGetLegalDocumentQuery, type LegalDocumentName } from '../../services/api/generated';
import { formatLocalDate } from '../../utils/dates';

const TITLES: Record<LegalDocumentName, string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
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
            {sections.map(({ heading, paragraphs }) => (
              <Card key={heading}>
                <CardHeader title={heading} />
                {paragraphs.map(paragraph => (
                  <AppText key={paragraph} color="textMuted">
                    {paragraph}
                  </AppText>
                ))}
              </Card>
            ))}
            <Card>
              <CardHeader icon="email-outline" title="Questions?" />
              <AppText selectable color="textMuted">
                Write to {contactEmail}.
              </AppText>
            </Card>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

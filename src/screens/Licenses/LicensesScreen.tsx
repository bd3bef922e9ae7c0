import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import notices from '../../assets/licenses/notices.generated.json';
import { AppText } from '../../components/AppText';
import { CardHeader } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListGroup, ListGroupItem } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionLabel } from '../../components/lists/SectionLabel';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useContentPadding } from '../../hooks/useContentPadding';
import { createStyles } from '../../theme/createStyles';

type Notice = (typeof notices.libraries)[number];

export function LicensesScreen(): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);

  function renderRow(notice: Notice): ReactElement {
    return (
      <ListRow
        key={notice.name}
        title={notice.name}
        subtitle={notice.license}
        onPress={() => setOpenNotice(notice)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Licenses" />
      <FlashList
        data={notices.libraries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText color="textMuted" align="center">
              Threefold is built on work that others shared freely. We're grateful to all of them.
            </AppText>
            <ListGroup title="Font, faces and icons">{notices.assets.map(renderRow)}</ListGroup>
            <SectionLabel title="Libraries" />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === notices.libraries.length - 1}>
            {renderRow(item)}
          </ListGroupItem>
        )}
      />
      {openNotice && <NoticeSheet notice={openNotice} onClose={() => setOpenNotice(null)} />}
    </Screen>
  );
}

function NoticeSheet({ notice, onClose }: { notice: Notice; onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen onClose={onClose}>
      <CardHeader
        title={notice.name}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <AppText selectable variant="metadata" color="textMuted">
        {notice.paragraphIndexes.map(index => notices.paragraphs[index]).join('\n\n')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ header: { gap: spacing.md } }));

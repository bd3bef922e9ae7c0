import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../platform/ServicesProvider';
import type { EntryContent } from '../../services/sync/draft';
import { createStyles } from '../../theme/createStyles';
import type { LocalDate } from '../../utils/dates';
import { EntryImage } from './EntryImage';

const ITEM_TITLES = ['First gratitude', 'Second gratitude', 'Third gratitude'];

interface ShareFormProps {
  date: LocalDate;
  content: EntryContent;
}

export function ShareForm({ date, content: { items, emotion } }: ShareFormProps): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const { crashReporter, shareSheet, viewCapture } = useServices();
  const imageRef = useRef<View>(null);
  const [isOmittedByIndex, setIsOmittedByIndex] = useState<Record<number, boolean>>({});
  const [isEmotionIncluded, setIsEmotionIncluded] = useState(true);
  const [isPending, setIsPending] = useState(false);
  const hasSeveralItems = items.length > 1;
  const includedItems = items.filter((_item, index) => !isOmittedByIndex[index]);

  async function shareImage(): Promise<void> {
    setIsPending(true);
    try {
      const uri = await viewCapture.capturePng(imageRef);
      await shareSheet.shareFile({ uri, mimeType: 'image/png' });
    } catch (error) {
      crashReporter.reportError(error);
      showToast("We couldn't share the image. Try again.", 'error');
    }
    setIsPending(false);
  }

  return (
    <>
      <ScreenScrollView>
        <View style={styles.frame}>
          <EntryImage
            ref={imageRef}
            date={date}
            items={includedItems}
            emotion={isEmotionIncluded ? emotion : undefined}
          />
        </View>
        {(hasSeveralItems || emotion) && (
          <ListGroup title="Include">
            {hasSeveralItems &&
              items.map((_item, index) => (
                <SwitchRow
                  key={index}
                  title={ITEM_TITLES[index]}
                  value={!isOmittedByIndex[index]}
                  disabled={!isOmittedByIndex[index] && includedItems.length === 1}
                  onChange={isOn => setIsOmittedByIndex({ ...isOmittedByIndex, [index]: !isOn })}
                />
              ))}
            {emotion && (
              <SwitchRow title="Mood" value={isEmotionIncluded} onChange={setIsEmotionIncluded} />
            )}
          </ListGroup>
        )}
        <AppText variant="metadata" color="textSubtle" align="center">
          {"Only this image is shared.\nWho can see your entry doesn't change."}
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Share image"
          icon="export-variant"
          isPending={isPending}
          onPress={shareImage}
        />
      </BottomBar>
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  frame: { borderRadius: radius.panel, overflow: 'hidden' },
}));

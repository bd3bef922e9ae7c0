import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { CardHeader } from '../Card';
import { ItemNumber } from '../journal/ItemNumber';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';
import { PillButton } from '../Pill';

/** Opens SendThanks for one of the user's own `items`, and asks which if there are several. */
export function SendThanksButton({ items }: { items: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseItem(text: string): void {
    setIsSheetOpen(false);
    navigation.navigate('SendThanks', { text });
  }

  return (
    <>
      <PillButton
        label="Send as thanks"
        icon="email-heart-outline"
        tone="neutral"
        onPress={() => (items.length === 1 ? chooseItem(items[0]) : setIsSheetOpen(true))}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <CardHeader icon="email-heart-outline" title="Which gratitude?" />
        <AppText color="textMuted">Send one to the person it's about.</AppText>
        <View>
          {items.map((item, index) => (
            <ListRow
              key={index}
              title={item}
              leading={<ItemNumber number={index + 1} />}
              onPress={() => chooseItem(item)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { PillButton } from '../../../components/Pill';
import { TextButton } from '../../../components/TextButton';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useServices } from '../../../platform/ServicesProvider';
import { ReplacementPicker } from './ReplacementPicker';
import { SuggestionForm } from './SuggestionForm';
import { useSuggestions } from './useSuggestions';

interface SuggestButtonProps {
  items: string[];
  onFillItem(index: number, text: string): void;
}

/** Opens the suggestions sheet. Its results outlive the sheet, so reopening costs no request. */
export function SuggestButton({ items, onFillItem }: SuggestButtonProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowScreen();
  const [isOpen, setIsOpen] = useState(false);
  const [replacementText, setReplacementText] = useState<string>();
  const suggestionState = useSuggestions(isOpen);
  const buttonProps = {
    label: 'Suggest',
    icon: 'creation',
    onPress: () => setIsOpen(true),
  } as const;

  function closeSheet(): void {
    setIsOpen(false);
    setReplacementText(undefined);
  }

  function fillItem(index: number, text: string): void {
    onFillItem(index, text);
    closeSheet();
    haptics.trigger('selection');
    AccessibilityInfo.announceForAccessibility(`Added as gratitude ${index + 1}`);
  }

  function handleSelect(text: string): void {
    const emptyIndex = items.findIndex(item => item.trim() === '');
    if (emptyIndex === -1) {
      setReplacementText(text);
    } else {
      fillItem(emptyIndex, text);
    }
  }

  return (
    <>
      {isNarrow ? (
        <IconButton {...buttonProps} variant="tonal" color="primaryText" />
      ) : (
        <PillButton {...buttonProps} />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        {replacementText === undefined ? (
          <SuggestionForm state={suggestionState} items={items} onSelect={handleSelect} />
        ) : (
          <ReplacementPicker
            items={items}
            replacementText={replacementText}
            onSelect={index => fillItem(index, replacementText)}
            onCancel={() => setReplacementText(undefined)}
          />
        )}
        <TextButton
          label="Need support?"
          color="textMuted"
          onPress={() => navigation.navigate('Support')}
        />
      </Sheet>
    </>
  );
}

import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { TextInput } from 'react-native';

import { Card, CardHeader } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import { listWrittenItems } from '../../services/sync/draft';
import { ItemField } from './ItemField';
import { SuggestButton } from './suggestions/SuggestButton';
import type { EntryForm } from './useEntryForm';

export interface ItemsCardHandle {
  /** Focuses the first field and flags it until an item is written. */
  showMissingItemError(): void;
}

interface ItemsCardProps extends Pick<EntryForm, 'updateContent'> {
  ref: Ref<ItemsCardHandle>;
  items: string[];
}

export function ItemsCard({ ref, items, updateContent }: ItemsCardProps): ReactElement {
  // iOS measures an input whose value is replaced with its previous text, so a fill remounts it.
  const [fillCount, setFillCount] = useState(0);
  const [autoFocusIndex, setAutoFocusIndex] = useState<number>();
  const [wasEmptyOnSave, setWasEmptyOnSave] = useState(false);
  const firstInputRef = useRef<TextInput>(null);
  const writtenCount = listWrittenItems(items).length;
  const error = wasEmptyOnSave && writtenCount === 0 ? 'Write at least one gratitude.' : undefined;

  useImperativeHandle(ref, () => ({
    showMissingItemError: () => {
      setWasEmptyOnSave(true);
      firstInputRef.current?.focus();
    },
  }));

  const setItem = useCallback(
    (itemIndex: number, text: string) =>
      updateContent(content => ({
        items: content.items.map((item, index) => (index === itemIndex ? text : item)),
      })),
    [updateContent],
  );

  function fillItem(index: number, text: string): void {
    // A writing prompt ends in a space, after which the user finishes its sentence.
    setAutoFocusIndex(text.endsWith(' ') ? index : undefined);
    setItem(index, text);
    setFillCount(count => count + 1);
  }

  return (
    <Card>
      <CardHeader
        title="I'm grateful for…"
        leading={<LogoMark size={36} filledCount={writtenCount} />}
        trailing={<SuggestButton items={items} onFillItem={fillItem} />}
      />
      {items.map((item, index) => (
        <ItemField
          key={`${fillCount}:${index}`}
          index={index}
          text={item}
          autoFocus={index === autoFocusIndex}
          onChange={setItem}
          {...(index === 0 && { ref: firstInputRef, error })}
        />
      ))}
    </Card>
  );
}

import { useCallback, useState, type ReactElement } from 'react';

import { Card, CardHeader } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import { listWrittenItems } from '../../services/sync/draft';
import { ItemField } from './ItemField';
import { SuggestButton } from './suggestions/SuggestButton';
import type { EntryForm } from './useEntryForm';

interface ItemsCardProps extends Pick<EntryForm, 'updateContent'> {
  items: string[];
}

export function ItemsCard({ items, updateContent }: ItemsCardProps): ReactElement {
  // iOS measures an input whose value is replaced with its previous text, so a fill remounts it.
  const [fillCount, setFillCount] = useState(0);
  const setItem = useCallback(
    (itemIndex: number, text: string) =>
      updateContent(content => ({
        items: content.items.map((item, index) => (index === itemIndex ? text : item)),
      })),
    [updateContent],
  );

  function fillItem(index: number, text: string): void {
    setItem(index, text);
    setFillCount(count => count + 1);
  }

  return (
    <Card>
      <CardHeader
        title="I'm grateful for…"
        leading={<LogoMark size={36} filledCount={listWrittenItems(items).length} />}
        trailing={<SuggestButton items={items} onFillItem={fillItem} />}
      />
      {items.map((item, index) => (
        <ItemField key={`${fillCount}:${index}`} index={index} text={item} onChange={setItem} />
      ))}
    </Card>
  );
}

import { limits } from '../../services/api/limits.generated';
import { listWrittenItems, type EntryContent } from '../../services/sync/draft';
import { countCodePoints } from '../../utils/text';

/** Returns why `content` cannot be saved, or undefined if it can. */
export function getContentError({ items, media }: EntryContent): string | undefined {
  const { maxLength } = limits.itemText;
  const { maxItems: maxMediaCount } = limits.entryMedia;
  const longItemIndex = items.findIndex(item => countCodePoints(item.trim()) > maxLength);

  if (listWrittenItems(items).length === 0) {
    return 'Write at least one gratitude.';
  }
  if (longItemIndex !== -1) {
    return `Gratitude ${longItemIndex + 1} can be up to ${maxLength} characters.`;
  }
  if (media.length > maxMediaCount) {
    return `An entry holds up to ${maxMediaCount} photos or videos. Remove ${media.length - maxMediaCount}.`;
  }
  return undefined;
}

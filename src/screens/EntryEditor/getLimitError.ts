import { limits } from '../../services/api/limits.generated';
import type { EntryContent } from '../../services/sync/draft';
import { countCodePoints } from '../../utils/text';

/** Returns the message for the first limit that the content exceeds, if any. */
export function getLimitError({ items, media }: EntryContent): string | undefined {
  const { maxLength } = limits.itemText;
  const { maxItems: maxMediaCount } = limits.entryMedia;
  const longItemIndex = items.findIndex(item => countCodePoints(item.trim()) > maxLength);

  if (longItemIndex !== -1) {
    return `Gratitude ${longItemIndex + 1} can be up to ${maxLength} characters.`;
  }
  if (media.length > maxMediaCount) {
    return `An entry holds up to ${maxMediaCount} photos or videos. Remove ${media.length - maxMediaCount}.`;
  }
  return undefined;
}

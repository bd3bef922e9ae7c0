import { buildMedia } from '../../../test/builders';
import { buildVersion } from '../../../test/stubJournal';
import type { EntryContent } from '../../services/sync/draft';
import { combineContents } from './combineContents';

function combineFields(local: Partial<EntryContent>, remote: Partial<EntryContent>) {
  return combineContents(buildVersion(local).content, buildVersion(remote).content);
}

test('an item in both versions appears once', () => {
  const { items } = combineFields({ items: ['Tea', 'Rain'] }, { items: ['Tea', 'Soup'] });

  expect(items).toEqual(['Tea', 'Rain', 'Soup']);
});

test('more than three items share the three fields', () => {
  const { items } = combineFields({ items: ['a', 'b', 'c'] }, { items: ['d', 'e'] });

  expect(items).toEqual(['a\nd', 'b\ne', 'c']);
});

test('every distinct photo is kept, also past the limit', () => {
  const photos = Array.from({ length: 6 }, () => buildMedia());

  const { media } = combineFields({ media: photos.slice(0, 4) }, { media: photos.slice(2) });

  expect(media).toEqual(photos);
});

test.each([
  ['public', 'public'],
  ['followers', 'private'],
] as const)('a public and a %s version combine as %s', (remoteVisibility, expectedVisibility) => {
  const { visibility } = combineFields({ visibility: 'public' }, { visibility: remoteVisibility });

  expect(visibility).toBe(expectedVisibility);
});

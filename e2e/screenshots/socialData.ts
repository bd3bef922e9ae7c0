import { getPastDate, saveEntry } from '../support/entries';
import { uploadPhoto } from '../support/photos';
import { createLongestHandle, LONGEST_BIO, LONGEST_DISPLAY_NAME } from '../support/sampleText';
import { addComment, createFollower, followUser } from '../support/social';
import { createHandle, createUser, type TestUser } from '../support/users';

export const ITEMS = [
  'My daughter rode her bike alone',
  'A neighbor cleared our steps',
  'This sky on the way home',
];

export async function createFriends(): Promise<{ daniel: TestUser; grace: TestUser }> {
  const daniel = await createUser({ displayName: 'Daniel Okafor', handle: createHandle('dan') });
  const grace = await createFollower(daniel, {
    displayName: 'Grace Lee',
    handle: createHandle('grace'),
  });
  await followUser(daniel, grace);
  await daniel.api.patch('/me', { bio: 'Walks, soup and small wins.' });
  await saveEntry(daniel, { date: getPastDate(3), visibility: 'private' });
  await saveEntry(daniel, {
    date: getPastDate(2),
    emotion: 'calm',
    visibility: 'followers',
    items: ['Good news from the clinic'],
  });
  await saveEntry(daniel, {
    date: getPastDate(1),
    emotion: 'tired',
    items: ['Someone left tea in the break room with my name on it', 'The night shift is over'],
  });
  const photo = await uploadPhoto(daniel);
  const entry = await saveEntry(daniel, { items: ITEMS, emotion: 'joyful', mediaIds: [photo.id] });
  await grace.api.put(`/entries/${entry.id}/like`);
  await addComment(grace, entry, 'No training wheels already? Give her a high five from me.');
  await addComment(daniel, entry, 'Delivered!');
  return { daniel, grace };
}

export async function createLongestUser(): Promise<TestUser> {
  const user = await createUser({
    displayName: LONGEST_DISPLAY_NAME,
    handle: createLongestHandle(),
  });
  await user.api.patch('/me', { bio: LONGEST_BIO });
  return user;
}

/** Users with the longest name, Korean, Arabic and emoji names, a photo and a private account. */
export async function createVariedUsers(): Promise<TestUser[]> {
  const users = await Promise.all([
    createUser({ displayName: 'Grace Lee', handle: createHandle('grace') }),
    createLongestUser(),
    createUser({ displayName: '김서연', handle: createHandle('seoyeon'), isPrivate: true }),
    createUser({ displayName: 'ليلى حداد', handle: createHandle('layla') }),
    createUser({ displayName: '🌻 Sunny', handle: createHandle('sunny') }),
  ]);
  await users[0].api.patch('/me', { avatarMediaId: (await uploadPhoto(users[0])).id });
  return users;
}

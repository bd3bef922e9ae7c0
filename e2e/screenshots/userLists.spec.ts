import type { Page } from '@playwright/test';

import { captureLoadStates } from '../support/captureLoadStates';
import { captureWithText } from '../support/captureScreen';
import { saveEntry } from '../support/entries';
import { test } from '../support/fixtures';
import { failRoute, stubRoute, type Endpoint } from '../support/routes';
import { followUser, getButton, openProfile } from '../support/social';
import { setOffline } from '../support/switches';
import { createUser, type TestUser } from '../support/users';
import { createVariedUsers } from './socialData';

test.slow();

interface UserList {
  name: string;
  endpoint: Endpoint;
  /** The buttons that lead to the list from the Profile tab. */
  buttons: RegExp[];
  emptyTitle: string;
  canBeHidden?: boolean;
  addUsers(owner: TestUser, users: TestUser[]): Promise<unknown>;
}

const USER_LISTS: UserList[] = [
  {
    name: 'followers',
    endpoint: 'GET /users/*/followers',
    buttons: [/^Followers/],
    emptyTitle: 'No followers yet',
    canBeHidden: true,
    addUsers: (owner, users) => Promise.all(users.map(user => followUser(user, owner))),
  },
  {
    name: 'following',
    endpoint: 'GET /users/*/following',
    buttons: [/^Following/],
    emptyTitle: 'Not following anyone yet',
    addUsers: (owner, users) => Promise.all(users.map(user => followUser(owner, user))),
  },
  {
    name: 'follow-requests',
    endpoint: 'GET /follow-requests',
    buttons: [/^Follow requests/],
    emptyTitle: 'No requests waiting',
    async addUsers(owner, users) {
      await owner.api.patch('/me', { isPrivate: true });
      await Promise.all(users.map(user => followUser(user, owner)));
    },
  },
  {
    name: 'blocked-users',
    endpoint: 'GET /me/blocks',
    buttons: [/^Settings/, /^Blocked users/],
    emptyTitle: "You haven't blocked anyone",
    addUsers: (owner, users) =>
      Promise.all(users.map(user => owner.api.put(`/users/${user.id}/block`))),
  },
  {
    name: 'likers',
    endpoint: 'GET /entries/*/likes',
    buttons: [/Public, A quiet morning/, /^See who liked/],
    emptyTitle: 'No likes yet',
    canBeHidden: true,
    async addUsers(owner, users) {
      const entry = await saveEntry(owner);
      await Promise.all(users.map(user => user.api.put(`/entries/${entry.id}/like`)));
      await Promise.all([followUser(owner, users[0]), followUser(owner, users[2])]);
    },
  },
];

async function pressButtons(page: Page, names: RegExp[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

for (const { name, endpoint, buttons, emptyTitle, canBeHidden, addUsers } of USER_LISTS) {
  test(name, async ({ openApp }) => {
    const owner = await createUser();
    await addUsers(owner, await createVariedUsers());
    const page = await openApp(owner);
    await openProfile(page);
    await captureLoadStates(page, name, endpoint, () => pressButtons(page, buttons));
    await captureWithText(page, name, 'Grace Lee');

    // Each reconnection fetches the list again.
    await setOffline(page, true);
    await captureWithText(page, `${name}-offline`, 'Offline.');
    await stubRoute(page, endpoint, { results: [] });
    await setOffline(page, false);
    await captureWithText(page, `${name}-empty`, emptyTitle);
    if (canBeHidden) {
      await setOffline(page, true);
      await failRoute(page, endpoint, { status: 403, code: 'forbidden' });
      await setOffline(page, false);
      await captureWithText(page, `${name}-missing`, "This isn't available");
    }
  });
}

import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { generatedApi } from '../services/api/generated';
import { appLockSlice, unlockSlice } from './appLockSlice';
import { composerTextsSlice } from './chat/composerTextsSlice';
import { emptyConversationsSlice } from './chat/emptyConversationsSlice';
import { messageQueueSlice } from './chat/messageQueueSlice';
import { joinedCommunitiesSlice } from './communities/joinedCommunitiesSlice';
import { connectivitySlice } from './connectivitySlice';
import { autosavesSlice } from './journal/autosavesSlice';
import { draftsSlice } from './journal/draftsSlice';
import { ratingSlice } from './journal/ratingSlice';
import { pushSlice } from './push/pushSlice';
import { socketSlice } from './realtime/socketSlice';
import { reminderSlice } from './reminder/reminderSlice';
import { accountOpened, deviceStateRestored, sessionSlice, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { togglesSlice } from './social/togglesSlice';
import { uploadProgressSlice, uploadsSlice } from './uploads/uploadsSlice';

const combinedReducer = combineSlices(
  generatedApi,
  appLockSlice,
  autosavesSlice,
  composerTextsSlice,
  connectivitySlice,
  draftsSlice,
  emptyConversationsSlice,
  joinedCommunitiesSlice,
  messageQueueSlice,
  pushSlice,
  ratingSlice,
  reminderSlice,
  sessionSlice,
  settingsSlice,
  socketSlice,
  togglesSlice,
  unlockSlice,
  uploadProgressSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type SliceName = keyof RootState;

/** Stored once per device. They outlive a sign-out, which resets every other slice. */
export const DEVICE_SLICE_NAMES: SliceName[] = ['push', 'rating', 'session', 'settings'];

/** Stored per account. A forced sign-out keeps them on disk for that account's next sign-in. */
export const ACCOUNT_SLICE_NAMES: SliceName[] = [
  'appLock',
  'autosaves',
  'composerTexts',
  'drafts',
  'emptyConversations',
  'joinedCommunities',
  'messageQueue',
  'reminder',
  'uploads',
];

function pickDeviceState(state: RootState | undefined): Partial<RootState> {
  const names: SliceName[] = [...DEVICE_SLICE_NAMES, 'connectivity'];
  return Object.fromEntries(names.map(name => [name, state?.[name]]));
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (deviceStateRestored.match(action)) {
    return combinedReducer({ ...state, ...action.payload }, action);
  }
  if (accountOpened.match(action)) {
    return combinedReducer({ ...state, ...action.payload.slices }, action);
  }
  if (signedOut.match(action)) {
    // RTK Query's slice is reset by its own action, which also clears its middleware's state.
    return combinedReducer({ ...pickDeviceState(state), api: state?.api }, action);
  }
  return combinedReducer(state, action);
}

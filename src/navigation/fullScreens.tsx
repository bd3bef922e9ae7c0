import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { Stack } from './Stack';

// Not `presentation: 'modal'`: on iOS a native modal covers the sheet, dialog and toast.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** Screens that cover the tab bar. */
export const fullScreens = (
  <>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={SLIDE_UP} />
  </>
);

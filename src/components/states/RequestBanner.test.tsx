import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { RequestBanner } from './RequestBanner';

test('a failed request is announced to screen readers', () => {
  render(<RequestBanner error={{ code: 'handle_taken', status: 409 }} offlineMessage="Offline." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That handle is taken. Try another.',
  );
});

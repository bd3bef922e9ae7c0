import InAppReview from 'react-native-in-app-review';

import type { AppReview } from '../appReview';

export const appReview: AppReview = {
  async requestReview() {
    await InAppReview.RequestInAppReview().catch(() => {
      // A device without Google Play rejects. To the user, that equals a dialog that is not shown.
    });
  },
};

import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../../components/AppText';

/** It does not scale, since its column cannot grow. Each chart has a text equivalent. */
export function ChartLabel(textProps: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSubtle" allowFontScaling={false} {...textProps} />;
}

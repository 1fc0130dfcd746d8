import type { ReactElement } from 'react';

import { ScanView } from '../features/scan/ScanView';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Dark in both schemes, because its controls lie over the camera's image. */
export function ScanScreen(): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <ScanView />
    </ThemeProvider>
  );
}

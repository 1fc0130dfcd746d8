import { useEffect } from 'react';

import { useServices } from '../../state/hooks';

/** Runs the work that belongs to no screen. Each task is a hook in its own feature. */
export function BackgroundTasks(): null {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);
  return null;
}

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import type { AppServices } from '../../services/types';
import { usePreference, useServices } from '../../state/hooks';
import { createRuntime, type Runtime } from '../../state/runtime';
import { RuntimeProvider } from '../../state/RuntimeProvider';
import { Presentation } from './Presentation';
import { RecoveryView } from './RecoveryView';

interface StartupProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders the children once the runtime is ready, and the recovery view if either fails. */
export function Startup({ services, children }: StartupProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  const recovery = (
    <Presentation appearance="system" language="system" deviceLocale={services.device.getLocale()}>
      <RecoveryView onRestart={() => setRestartCount(restartCount + 1)} />
    </Presentation>
  );
  function handleError(error: unknown): void {
    services.splashScreen.hide();
    services.crashReporter.reportError(error, 'renderApp');
  }
  return (
    <ErrorBoundary key={restartCount} fallback={recovery} onError={handleError}>
      <RuntimeLoader services={services}>{children}</RuntimeLoader>
    </ErrorBoundary>
  );
}

function RuntimeLoader({ services, children }: StartupProps): ReactElement | null {
  const [result, setResult] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);
  useEffect(() => {
    createRuntime(services).then(
      (runtime) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  if (result === null) return null;
  if ('error' in result) throw result.error;
  return (
    <RuntimeProvider runtime={result.runtime}>
      <PreferredPresentation>{children}</PreferredPresentation>
    </RuntimeProvider>
  );
}

function PreferredPresentation({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const [appearance] = usePreference('appearance');
  const [language] = usePreference('language');
  return (
    <Presentation appearance={appearance} language={language} deviceLocale={device.getLocale()}>
      {children}
    </Presentation>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import type { DevEnvironment } from './devEnvironment';
import { DevPanel } from './DevPanel';

interface DevAppProps {
  environment: DevEnvironment;
  isPanelOpen: boolean;
  onClosePanel: () => void;
}

export function DevApp({ environment, isPanelOpen, onClosePanel }: DevAppProps): ReactElement {
  const launchCount = useStore(environment.launchCount);
  return (
    <>
      <App key={launchCount} services={environment.services} />
      {isPanelOpen && <DevPanel environment={environment} onClose={onClosePanel} />}
    </>
  );
}

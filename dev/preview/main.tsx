import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DevApp } from '../controls/DevApp';
import {
  createDevEnvironment,
  type DevControls,
  type DevEnvironment,
} from '../controls/devEnvironment';
import { loadFonts } from './fonts';
import { applyLaunchOptions } from './launchOptions';
import { createBrowserServices } from './services/createBrowserServices';

declare global {
  interface Window {
    /** For the browser tests and the console. */
    devControls: DevControls;
  }
}

function Preview({ environment }: { environment: DevEnvironment }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const hasHandle = new URLSearchParams(location.search).get('panel') !== 'hidden';
  return (
    <>
      <DevApp
        environment={environment}
        isPanelOpen={isPanelOpen}
        onClosePanel={() => setIsPanelOpen(false)}
      />
      {hasHandle && (
        <button className="dev-panel-handle" onClick={() => setIsPanelOpen(true)}>
          Dev panel
        </button>
      )}
    </>
  );
}

async function startPreview(): Promise<void> {
  const [host] = await Promise.all([createBrowserServices(), loadFonts()]);
  const environment = await createDevEnvironment(host);
  await applyLaunchOptions(environment.controls);
  window.devControls = environment.controls;
  document.documentElement.lang = host.device.getLocale();
  createRoot(document.querySelector('#root')!).render(<Preview environment={environment} />);
}

void startPreview();

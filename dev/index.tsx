// This import must stay first: it prepares globals that the libraries read while they load.
import '../src/services/native/setUpRuntime';
import { Suspense, use, useEffect, useState, type ReactElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { buildSettings } from '../src/services/native/buildSettings';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { DevApp } from './controls/DevApp';
import { createDevEnvironment } from './controls/devEnvironment';

// `npm run dev` starts Metro with CINERAYON_API_URL set to the dev API.
const environmentPromise = createDevEnvironment(createNativeServices(buildSettings));

function PhoneApp(): ReactElement {
  const environment = use(environmentPromise);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => DevSettings.addMenuItem('Cinérayon dev panel', () => setIsPanelOpen(true)), []);

  return (
    <DevApp
      environment={environment}
      isPanelOpen={isPanelOpen}
      onClosePanel={() => setIsPanelOpen(false)}
    />
  );
}

function Root(): ReactElement {
  return (
    <Suspense>
      <PhoneApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => Root);

import './src/services/native/setUpRuntime';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { HouseAdSlot } from './src/features/ads/HouseAdSlot';
import { createApiBillingService } from './src/features/billing/apiBillingService';
import { buildSettings } from './src/services/native/buildSettings';
import { createNativeServices } from './src/services/native/createNativeServices';

const nativeServices = createNativeServices(buildSettings);

/** @type {import('./src/services/types').AppServices} */
const services = {
  ...nativeServices,
  billing: createApiBillingService(nativeServices),
  AdSlot: HouseAdSlot,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

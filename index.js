import './src/services/native/setUpRuntime';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { buildSettings } from './src/services/native/buildSettings';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(buildSettings);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

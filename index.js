// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { getAppConfig } from './src/platform/app-config';
import { createProductionServices } from './src/platform/create-production-services';

const services = createProductionServices({ apiUrl: getAppConfig().apiUrl, storageName: 'hangok' });

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

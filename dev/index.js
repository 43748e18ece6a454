import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createDevServices } from './create-dev-services';

const services = createDevServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

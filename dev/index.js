import 'react-native-get-random-values';

import { AppRegistry, LogBox } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createDevServices } from './create-dev-services';
import { LIBRARY_WARNINGS } from './library-warnings';

LogBox.ignoreLogs(LIBRARY_WARNINGS);

const services = createDevServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

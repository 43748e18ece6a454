import 'react-native-get-random-values';

import { AppRegistry, LogBox } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { setErrorListener } from '../src/logging/logger';
import { createDevServices } from './create-dev-services';
import { LIBRARY_WARNINGS } from './library-warnings';

LogBox.ignoreLogs(LIBRARY_WARNINGS);
setErrorListener(console.warn);

const services = createDevServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

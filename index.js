// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './app/App';
import { deviceServices } from './app/services/device/deviceServices';

function PhoneApp() {
  return createElement(App, { services: deviceServices });
}

AppRegistry.registerComponent(name, () => PhoneApp);

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  void import('./browser/createBrowserApp')
    .then(({ createBrowserApp }) => createBrowserApp())
    .then(registerRootComponent);
} else {
  // A phone needs its root component synchronously, and a static import would load native modules in a browser too.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent(require('./createPhoneApp').createPhoneApp());
}

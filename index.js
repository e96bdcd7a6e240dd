// Ids and keys need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createRuntimeLoader } from './src/store/appRuntime';

const services = createDeviceServices(API_URL);
const loadRuntime = createRuntimeLoader(services);

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} loadRuntime={loadRuntime} />
  </SafeAreaProvider>
);

// React Native ends a headless task only if it resolves. After a failure, the
// commands stay in the inbox for the next task.
const runWatchTask = () =>
  loadRuntime()
    .then(runtime => runtime.watch.processDeliveries())
    .catch(error => console.warn('The watch task failed:', error));

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask('HereaboutsWatchTask', () => runWatchTask);

// When the watch launches the app on iOS, no view mounts and no task starts.
runWatchTask();

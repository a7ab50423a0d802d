// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createRuntime } from './src/runtime/createRuntime';
import { createNativeServices } from './src/services/native/createNativeServices';

// At module level: Android runs notification events headless, without Root.
const runtime = createRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);

import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { bundledContent } from './generated/pack';
import { App } from './src/App';

/** @type {import('./src/services/Services').Services} */
const services = {
  content: bundledContent,
  // The default instance is the only one that iOS can include in a backup.
  storage: AsyncStorage,
  clock: { now: () => new Date() },
  random: Math.random,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

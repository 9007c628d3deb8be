import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { bundledContent } from '../../generated/pack';
import { DevApp } from './DevApp';

AppRegistry.registerComponent(appName, () => () => <DevApp content={bundledContent} />);

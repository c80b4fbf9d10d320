import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { startCrashReports } from './src/device/crash-reports';

startCrashReports();
AppRegistry.registerComponent(name, () => App);

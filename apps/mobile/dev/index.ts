import { Platform } from 'react-native';

// `require` evaluates only the branch that runs: some native modules fail on import in a browser.
if (Platform.OS === 'web') {
  require('./browserEntry');
} else {
  require('../index');
}

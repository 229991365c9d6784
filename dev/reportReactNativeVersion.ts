// react-native-web reports version 0.0.0, and below 0.87 gifted-charts throws on import unless a
// gradient package is installed. This module must be imported before App.
import { Platform } from 'react-native';
import { dependencies } from '../package.json';

const [major, minor, patch] = dependencies['react-native'].split('.').map(Number);

Object.defineProperty(Platform, 'constants', {
  value: { ...Platform.constants, reactNativeVersion: { major, minor, patch } },
});

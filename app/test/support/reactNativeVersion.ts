import { jest } from '@jest/globals';
import { Platform, ReactNativeVersion } from 'react-native';

// React Native's Jest preset reports version 1000.0.0, for which React Navigation uses the
// deprecated InteractionManager. A phone reports the installed version.
jest.replaceProperty(Platform.constants, 'reactNativeVersion', ReactNativeVersion);

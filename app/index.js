// Hermes lacks Intl.PluralRules, which i18next looks up while it loads.
import 'intl-pluralrules';
// Metro defers other imports until their first use, which can be after the first useTranslation().
import './src/i18n/i18n';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name as appName, serverUrl as releaseServerUrl } from './app.json';
import { createHttpApi } from './src/api/httpApi';
import { App } from './src/App';
import { nativeDevice } from './src/device/native/nativeDevice';

// The Android emulator maps 10.0.2.2 to the host's loopback interface.
const DEBUG_SERVER_URL = Platform.select({
  android: 'http://10.0.2.2:3000',
  ios: 'http://127.0.0.1:3000',
});

const api = createHttpApi({
  device: nativeDevice,
  defaultServerUrl: __DEV__ ? DEBUG_SERVER_URL : releaseServerUrl,
  allowsHttp: __DEV__,
});

function Root() {
  return createElement(App, { api, device: nativeDevice });
}

// The previous run's files were kept for upload retries and for apps that received a share.
void nativeDevice.deleteTemporaryFiles();

AppRegistry.registerComponent(appName, () => Root);

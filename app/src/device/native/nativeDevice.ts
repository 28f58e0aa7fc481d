// Installs crypto.getRandomValues(), which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import type { Device } from '../device';
import { DatePicker } from './DatePicker';
import { pickFiles } from './documentPicker';
import { fileTransfer } from './fileTransfer';
import { HtmlView } from './HtmlView';
import { subscribeToNetwork } from './network';
import { pickPhotos, takePhoto } from './photoPicker';
import { secretStorage } from './secretStorage';
import { shareFile } from './shareFile';
import { deleteTemporaryFiles } from './temporaryFiles';

export const nativeDevice: Device = {
  // Unlike a createAsyncStorage() database, the default instance is excluded from iCloud backups.
  storage: AsyncStorage,
  secretStorage,
  filePicker: { takePhoto, pickPhotos, pickFiles },
  fileTransfer,
  shareFile,
  deleteTemporaryFiles,
  subscribeToNetwork,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  createUuid,
  HtmlView,
  DatePicker,
};

import { TextInput, View } from 'react-native';
import type { Device } from '../../src/device/device';

/** Keeps its storage in Maps. Passing the same instance to a new <App> simulates a restart. */
export function createFakeDevice() {
  const storedValues = new Map();
  const networkListeners = new Set();
  const temporaryFiles = new Set();
  let secret = null;
  let isConnected = true;

  const rejectTransfer = () => Promise.reject(new Error('The fake device transfers no files'));
  const device: Device = {
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeMany: async keys => keys.forEach(key => storedValues.delete(key)),
      getAllKeys: async () => [...storedValues.keys()],
    },
    secretStorage: {
      read: async () => secret,
      write: async value => void (secret = value),
      clear: async () => void (secret = null),
    },
    filePicker: {
      takePhoto: async () => [],
      pickPhotos: async () => [],
      pickFiles: async () => [],
    },
    fileTransfer: { upload: rejectTransfer, download: rejectTransfer },
    shareFile: async () => undefined,
    deleteTemporaryFiles: async () => undefined,
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isConnected);
      return () => networkListeners.delete(listener);
    },
    getLanguageTags: () => ['en-GB'],
    createUuid: () => crypto.randomUUID(),
    HtmlView: ({ label }) => <View aria-label={label} />,
    DatePicker: ({ title, onSelect }) => <TextInput aria-label={title} onChangeText={onSelect} />,
  };

  function setConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    networkListeners.forEach(listener => listener(isConnected));
  }

  const listStoredKeys = prefix => [...storedValues.keys()].filter(key => key.startsWith(prefix));

  return { ...device, temporaryFiles, setConnected, listStoredKeys };
}

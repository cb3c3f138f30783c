import axios from 'axios';
import { TextInput } from 'react-native';
import { createFakeSockets } from './fakeSocket';
import type { InMemoryServer } from './inMemoryServer';

function DateTimePicker({ accessibilityLabel, value, onChange }) {
  return (
    <TextInput accessibilityLabel={`${accessibilityLabel} picker`} value={value} onChangeText={onChange} />
  );
}

/** Platform services whose stored data outlives the app, as a phone's does. */
export function createFakePhone(server: InMemoryServer) {
  const storedValues = new Map<string, string>();
  const keychain = { secret: null as string | null };
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const { WebSocket, listConnections } = createFakeSockets();
  let isOnline = true;

  const services = {
    httpClient: axios.create({ adapter: server.handleRequest }),
    socketUrl: 'ws://localhost',
    WebSocket,
    DateTimePicker,
    storage: {
      getItem: async (key: string) => storedValues.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedValues.set(key, value),
      removeItem: async (key: string) => void storedValues.delete(key),
    },
    secureStore: {
      readSecret: async () => keychain.secret,
      writeSecret: async (secret: string) => void (keychain.secret = secret),
      deleteSecret: async () => void (keychain.secret = null),
    },
    networkMonitor: {
      subscribe(listener: (isOnline: boolean) => void) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(true),
      shareFile: jest.fn().mockResolvedValue(true),
    },
    localNotifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      showNotification: jest.fn().mockResolvedValue(undefined),
      cancelAllNotifications: jest.fn().mockResolvedValue(undefined),
      subscribeToPresses: jest.fn(() => jest.fn()),
    },
    deviceInfo: { appVersion: '1.0.0', languageCode: 'en' },
    hideSplashScreen: jest.fn().mockResolvedValue(undefined),
  };

  function setOnline(value: boolean) {
    isOnline = value;
    server.setConnection(isOnline ? 'reachable' : 'unreachable');
    networkListeners.forEach((listener) => listener(isOnline));
  }

  return { services, storedValues, keychain, setOnline, listSocketConnections: listConnections };
}

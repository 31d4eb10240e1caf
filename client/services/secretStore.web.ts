import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './KeyValueStore';

/** A browser has no keychain. The content security policy keeps other scripts from its storage. */
export const secretStore: SecretStore = AsyncStorage;

import { getRandomValues, randomUUID } from 'expo-crypto';
import { subtle } from 'react-native-quick-crypto';

/** The Web Crypto interface, which Hermes does not provide. */
export const crypto = { getRandomValues, randomUUID, subtle };

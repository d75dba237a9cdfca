import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder reads only UTF-8, and jschardet tries a file in every encoding. The getter keeps
// the library from loading until then.
Object.defineProperty(globalThis, 'TextDecoder', { configurable: true, get: () => TextDecoder });

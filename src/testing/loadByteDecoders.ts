// @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's. Under Jest, Buffer exists
// but TextDecoder is Expo's, which reads UTF-8 only. Loading the library while Buffer is absent
// selects the decoders that it uses on a phone.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
try {
  jest.requireActual('@exodus/bytes/encoding-lite.js');
} finally {
  globalThis.Buffer = nodeBuffer;
}

export {};

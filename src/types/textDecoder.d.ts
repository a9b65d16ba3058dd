/** Expo's runtime provides this for UTF-8. It loops over bytes in JavaScript, so it suits only short texts. */
declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}

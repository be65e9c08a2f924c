/** Strings and byte fields are zero-padded to a multiple of 4 bytes. */
export function getPaddedLength(byteCount: number): number {
  return Math.ceil(byteCount / 4) * 4;
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeUint16s(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value, value >>> 8]));
}

export function encodeUint32s(...values: number[]): Uint8Array {
  return encodeUint16s(...values.flatMap((value) => [value, value >>> 16]));
}

/** Encodes one byte for each character, without a length prefix. */
export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text.split(''), (character) => character.charCodeAt(0));
}

export function padBytes(bytes: Uint8Array, length: number): Uint8Array {
  return concatBytes(bytes, new Uint8Array(length - bytes.length));
}

export function encodeByteField(bytes: Uint8Array): Uint8Array {
  return concatBytes(encodeUint32s(bytes.length), padBytes(bytes, getPaddedLength(bytes.length)));
}

export function encodeString(text: string): Uint8Array {
  return encodeByteField(encodeLatin1(text));
}

import { ControllerError } from '../ControllerError';
import { getPaddedLength } from './payloadEncoding';

const UTF16_FLAG = 0x8000_0000;
const utf8Decoder = new TextDecoder();

/** Reads little-endian fields in order. A read past the end throws 'protocolError'. */
export class PayloadReader {
  private readonly view: DataView;
  private offset = 0;

  constructor(private readonly payload: Uint8Array) {
    this.view = new DataView(payload.buffer, payload.byteOffset, payload.byteLength);
  }

  readUint8(): number {
    return this.view.getUint8(this.advance(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.advance(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.advance(4), true);
  }

  readInt32(): number {
    return this.view.getInt32(this.advance(4), true);
  }

  skipBytes(byteCount: number): void {
    this.advance(byteCount);
  }

  /** Reads a length-prefixed, padded string in UTF-8 or UTF-16LE, without its trailing NULs. */
  readString(): string {
    const prefix = this.readUint32();
    const byteCount = prefix % UTF16_FLAG;
    const start = this.advance(getPaddedLength(byteCount));
    const bytes = this.payload.subarray(start, start + byteCount);
    return stripTrailingNuls(prefix >= UTF16_FLAG ? decodeUtf16(bytes) : utf8Decoder.decode(bytes));
  }

  /** Reads a u32 count, then that many records of at least `minRecordLength` bytes. */
  readList<T>(minRecordLength: number, readRecord: (reader: PayloadReader) => T): T[] {
    const recordCount = this.readUint32();
    this.assertAvailable(recordCount * minRecordLength);
    return Array.from({ length: recordCount }, () => readRecord(this));
  }

  /** Returns the offset of the next `byteCount` bytes and moves past them. */
  private advance(byteCount: number): number {
    this.assertAvailable(byteCount);
    this.offset += byteCount;
    return this.offset - byteCount;
  }

  private assertAvailable(byteCount: number): void {
    if (this.offset + byteCount > this.payload.length) {
      const message = `${byteCount} bytes at offset ${this.offset} exceed payload length ${this.payload.length}`;
      throw new ControllerError('protocolError', message);
    }
  }
}

/** Hermes' TextDecoder supports UTF-8 only. */
function decodeUtf16(bytes: Uint8Array): string {
  const reader = new PayloadReader(bytes);
  const codeUnits = Array.from({ length: Math.floor(bytes.length / 2) }, () => reader.readUint16());
  return codeUnits
    .map((codeUnit) => String.fromCharCode(codeUnit))
    .join('')
    .replace(/^\ufeff/, '');
}

function stripTrailingNuls(text: string): string {
  let end = text.length;
  while (text[end - 1] === '\0') {
    end -= 1;
  }
  return text.slice(0, end);
}

const MIN_CAPACITY_BYTES = 4096;

/** A FIFO of bytes. Appending costs amortised constant time per byte, whatever the chunk size. */
export type ByteBuffer = {
  append(chunk: Uint8Array): void;
  /** A view of the unconsumed bytes. Later appends never overwrite it. */
  getBytes(): Uint8Array;
  consume(byteCount: number): void;
};

export function createByteBuffer(): ByteBuffer {
  let storage = new Uint8Array(0);
  let startIndex = 0;
  let endIndex = 0;

  const getBytes = (): Uint8Array => storage.subarray(startIndex, endIndex);

  return {
    getBytes,
    append(chunk) {
      if (endIndex + chunk.length > storage.length) {
        const unconsumed = getBytes();
        storage = new Uint8Array(
          Math.max(MIN_CAPACITY_BYTES, 2 * unconsumed.length + chunk.length),
        );
        storage.set(unconsumed);
        startIndex = 0;
        endIndex = unconsumed.length;
      }
      storage.set(chunk, endIndex);
      endIndex += chunk.length;
    },
    consume(byteCount) {
      startIndex += byteCount;
    },
  };
}

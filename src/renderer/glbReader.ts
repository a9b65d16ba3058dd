import { InvalidPackageError } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import { type BatchLayout, type ByteRange, GLB_HEADER_BYTE_LENGTH, parseGlbHeader, parseGlbLayout } from './glbLayout';

const CHUNK_BYTE_LENGTH = 4 * 1024 * 1024;
/** A batch has at most 65,535 vertices, so only a corrupt document asks for a longer range. */
const MAX_READ_BYTE_LENGTH = 128 * 1024 * 1024;

/** Consecutive batches, with their bytes in memory. */
interface BatchChunk {
  batches: BatchLayout[];
  getBytes(range: ByteRange): Uint8Array;
}

/** Reads a GLB entry piece by piece, so that it is never in memory whole. Every method throws InvalidPackageError. */
export interface GlbReader {
  chunkCount: number;
  readChunk(chunkIndex: number): Promise<BatchChunk>;
  readComponentTable(): Promise<Uint8Array>;
}

export async function openGlb(source: PackageSource, entryName: string): Promise<GlbReader> {
  async function readRange({ start, end }: ByteRange): Promise<Uint8Array> {
    const bytes = await source.readBytes(entryName, start, Math.min(end - start, MAX_READ_BYTE_LENGTH));
    if (bytes.length !== end - start) {
      throw new InvalidPackageError(`${entryName} has no bytes ${start} to ${end}`);
    }
    return bytes;
  }

  const jsonByteLength = parseGlbHeader(await readRange({ start: 0, end: GLB_HEADER_BYTE_LENGTH }));
  const jsonChunk = await readRange({ start: GLB_HEADER_BYTE_LENGTH, end: GLB_HEADER_BYTE_LENGTH + jsonByteLength });
  const layout = parseGlbLayout(jsonChunk);
  const chunks = groupBatches(layout.batches);
  return {
    chunkCount: chunks.length,
    async readChunk(chunkIndex) {
      const batches = chunks[chunkIndex];
      const { start } = batches[0].vertices;
      const bytes = await readRange({ start, end: batches[batches.length - 1].end });
      return { batches, getBytes: range => bytes.subarray(range.start - start, range.end - start) };
    },
    readComponentTable: () => readRange(layout.componentTable),
  };
}

function groupBatches(batches: BatchLayout[]): BatchLayout[][] {
  const chunks: BatchLayout[][] = [];
  for (const batch of batches) {
    const chunk = chunks.at(-1);
    if (chunk && batch.end - chunk[0].vertices.start <= CHUNK_BYTE_LENGTH) {
      chunk.push(batch);
    } else {
      chunks.push([batch]);
    }
  }
  return chunks;
}

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

// Every PBF file starts with a block header that names this block type.
const PBF_SIGNATURE = 'OSMHeader';
const PBF_SIGNATURE_WINDOW_BYTES = 64;

/**
 * Streams the nodes, ways and relations of an .osm.pbf file in file order. Every error, including
 * one that `onEntity` throws, is rethrown with `filePath` in its message.
 *
 * @param {string} filePath
 * @param {object} handlers
 * @param {(entity: object) => void} handlers.onEntity
 * @param {(fractionRead: number) => void} [handlers.onProgress]
 */
export async function readOsmFile(filePath, { onEntity, onProgress }) {
  try {
    await pipeline(
      readChunks(filePath, onProgress),
      new OsmParser({ withTags: true }, { readableHighWaterMark: 1 }),
      async (batches) => {
        for await (const batch of batches) batch.forEach((entity) => onEntity(entity));
      },
    );
  } catch (error) {
    throw new Error(`Cannot import ${filePath}: ${error.message}`, { cause: error });
  }
}

async function* readChunks(filePath, onProgress) {
  const { size } = await stat(filePath);
  if (size === 0) throw new Error('the file is empty');

  let bytesRead = 0;
  for await (const chunk of createReadStream(filePath)) {
    // The parser would read the first bytes of another format as a block size and buffer the file.
    if (bytesRead === 0 && !chunk.subarray(0, PBF_SIGNATURE_WINDOW_BYTES).includes(PBF_SIGNATURE)) {
      throw new Error('the file is not in OpenStreetMap PBF format');
    }
    bytesRead += chunk.length;
    yield chunk;
    onProgress?.(bytesRead / size);
  }
}

/** OSMTransform throws on malformed input; this subclass reports it as a stream error. */
class OsmParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    reportParseError(() => super._transform(chunk, encoding, callback), callback);
  }

  _flush(callback) {
    reportParseError(() => super._flush(callback), callback);
  }
}

function reportParseError(parseInput, callback) {
  try {
    parseInput();
  } catch (error) {
    callback(new Error(`the file is truncated or corrupt (${error.message})`, { cause: error }));
  }
}

import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF format.
const COORDINATE_UNITS_PER_DEGREE = 1e7;

/** Nodes 1 to 4 are the corners of a square, counterclockwise from the south-west. */
export const SQUARE_NODES = [
  { id: 1, lng: 30, lat: 31 },
  { id: 2, lng: 30.01, lat: 31 },
  { id: 3, lng: 30.01, lat: 31.01 },
  { id: 4, lng: 30, lat: 31.01 },
];

const RESIDENTIAL_WAY = { nodeIds: [1, 2], tags: { highway: 'residential' } };

export function listSquarePositions(...nodeIds) {
  return nodeIds.map((id) => [SQUARE_NODES[id - 1].lng, SQUARE_NODES[id - 1].lat]);
}

/** Encodes nodes `{ id, lng, lat, tags? }` and ways `{ nodeIds, tags }` as an .osm.pbf file. */
export function encodeExtract({ nodes = SQUARE_NODES, ways = [RESIDENTIAL_WAY] } = {}) {
  const tagStrings = [...nodes, ...ways].flatMap(({ tags = {} }) => Object.entries(tags).flat());
  const strings = [...new Set(['', ...tagStrings])];

  function writeTags(tags, pbf) {
    const findStringIndex = (text) => strings.indexOf(text);
    pbf.writePackedVarint(2, Object.keys(tags).map(findStringIndex));
    pbf.writePackedVarint(3, Object.values(tags).map(findStringIndex));
  }

  function writeNode({ id, lng, lat, tags = {} }, pbf) {
    pbf.writeSVarintField(1, id);
    writeTags(tags, pbf);
    pbf.writeSVarintField(8, Math.round(lat * COORDINATE_UNITS_PER_DEGREE));
    pbf.writeSVarintField(9, Math.round(lng * COORDINATE_UNITS_PER_DEGREE));
  }

  function writeWay({ id, nodeIds, tags }, pbf) {
    const idDeltas = nodeIds.map((nodeId, index) => nodeId - (nodeIds[index - 1] ?? 0));
    pbf.writeVarintField(1, id);
    writeTags(tags, pbf);
    pbf.writePackedSVarint(8, idDeltas);
  }

  return Buffer.concat([
    encodeBlock('OSMHeader', (pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
    encodeBlock('OSMData', (pbf) => {
      pbf.writeMessage(1, () => strings.forEach((text) => pbf.writeStringField(1, text)));
      pbf.writeMessage(2, () => nodes.forEach((node) => pbf.writeMessage(1, writeNode, node)));
      pbf.writeMessage(2, () =>
        ways.forEach((way, index) => pbf.writeMessage(3, writeWay, { id: index + 1, ...way })),
      );
    }),
  ]);
}

export async function writeExtract(filePath, entities) {
  await writeFile(filePath, encodeExtract(entities));
}

function encodeBlock(blockType, writeContent) {
  const blob = encodeMessage((pbf) =>
    pbf.writeBytesField(3, deflateSync(encodeMessage(writeContent))),
  );
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, blockType);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

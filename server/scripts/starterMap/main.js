import { writeMapDirectory } from '../../src/map/import/writeMapDirectory.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';
import { buildStarterMap } from './buildStarterMap.js';

const map = buildStarterMap();
await writeMapDirectory(STARTER_MAP_DIRECTORY, map);
console.log(
  `Wrote ${map.roads.length} roads, ${map.places.length} places and ${map.areas.length} areas`,
);

import { palettes } from './drawing/colors';
import { buildDocument } from './drawing/effects';
import type { Shape } from './drawing/shapes';
import { drawAlcove } from './scenes/alcove';
import { drawAttic } from './scenes/attic';
import { drawBalcony } from './scenes/balcony';
import { drawBedroom } from './scenes/bedroom';
import { drawCabin } from './scenes/cabin';
import { drawCottage } from './scenes/cottage';
import { drawDinner } from './scenes/dinner';
import { drawHike } from './scenes/hike';
import { drawKitchen } from './scenes/kitchen';
import { drawLivingRoom } from './scenes/living-room';
import { drawLoft } from './scenes/loft';
import { drawPicnic } from './scenes/picnic';
import { drawRooftopParty } from './scenes/rooftop-party';
import { drawStudy } from './scenes/study';
import { drawTatamiRoom } from './scenes/tatami-room';
import { drawTerrace } from './scenes/terrace';
import { drawTownhouse } from './scenes/townhouse';
import { drawAmsterdam } from './views/amsterdam';
import { drawCoast } from './views/coast';
import { drawLisbon } from './views/lisbon';
import { drawMountains } from './views/mountains';
import { drawPark } from './views/park';
import { drawSavanna } from './views/savanna';
import { drawSkyline } from './views/skyline';
import { drawTokyo } from './views/tokyo';

const scenes = {
  'bedroom-1': () => drawBedroom(palettes.terracotta, drawLisbon()),
  'bedroom-2': () => drawAttic(palettes.sage, drawPark()),
  'bedroom-3': () => drawTatamiRoom(palettes.coastal, drawTokyo()),
  'bedroom-4': () => drawBedroom(palettes.sage, drawSavanna()),
  'bedroom-5': () => drawAlcove(palettes.coastal, drawCoast()),
  'bedroom-6': () => drawAttic(palettes.rose, drawMountains()),
  'bedroom-7': () => drawAlcove(palettes.ochre, drawSkyline()),
  'bedroom-8': () => drawBedroom(palettes.indigo, drawPark()),
  'living-room-1': () => drawLivingRoom(palettes.ochre, drawLisbon()),
  'living-room-2': () => drawLivingRoom(palettes.terracotta, drawSavanna()),
  'living-room-3': () => drawLivingRoom(palettes.indigo, drawAmsterdam()),
  'living-room-4': () => drawLivingRoom(palettes.rose, drawSkyline()),
  'couch-1': () => drawStudy(palettes.forest, drawLisbon()),
  'couch-2': () => drawLoft(palettes.sage, drawPark()),
  'couch-3': () => drawStudy(palettes.indigo, drawSkyline()),
  'kitchen-1': () => drawKitchen(palettes.coastal, drawCoast()),
  'kitchen-2': () => drawKitchen(palettes.rose, drawPark()),
  'kitchen-3': () => drawKitchen(palettes.sage, drawSkyline()),
  'balcony-1': () => drawBalcony(palettes.terracotta, drawLisbon()),
  'balcony-2': () => drawBalcony(palettes.rose, drawCoast()),
  'terrace-1': () => drawTerrace(palettes.coastal, drawCoast()),
  'terrace-2': () => drawTerrace(palettes.terracotta, drawMountains()),
  'house-front-1': () => drawTownhouse(palettes.coastal),
  'house-front-2': () => drawCottage(palettes.ochre),
  'house-front-3': drawCabin,
  'house-front-4': () => drawTownhouse(palettes.rose),
  'house-front-5': () => drawCottage(palettes.coastal),
  'dinner-1': () => drawDinner(palettes.ochre, 'paella'),
  'dinner-2': () => drawDinner(palettes.coastal, 'shakshuka'),
  'gathering-1': drawRooftopParty,
  'gathering-2': drawPicnic,
  'hike-1': drawHike,
  'city-lisbon': drawLisbon,
  'city-tokyo': drawTokyo,
  'city-amsterdam': drawAmsterdam,
  'city-nairobi': drawSavanna,
} satisfies Record<string, () => Shape>;

export type PictureName = keyof typeof scenes;

/** Returns the SVG document of picture `name`. */
export function drawPicture(name: PictureName): string {
  return buildDocument(scenes[name]());
}

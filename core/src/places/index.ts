export * from './attributionsApi';
export * from './matchPlaces';
export type { PlaceIndex } from './placeIndex';
export { createPlaceIndex } from './placeIndex';
export * from './placesApi';

import { pipeline, Readable } from 'node:stream';

import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { z } from 'zod';

import type { Address } from '@sonnensoll/core/roofs';

import type { SourceFile } from '../geodata/sourceFiles';
import type { AddressFields } from './addressRecord';
import { parseAddress } from './addressRecord';

/** The property names of HK-DE, city portals, OpenAddresses and OpenStreetMap. */
const PROPERTY_PATTERNS: Record<keyof AddressFields, RegExp> = {
  street: /^(str|str_?name|stra(ss|ß)e(nname)?|(addr:)?street)$/i,
  houseNumber: /^(hs?nr|haus_?(nr|nummer)|(addr:)?(house_?)?number)$/i,
  suffix: /^(adz|hsnrzu|(hs?nr|hausnr|hausnummer)?_?zusatz)$/i,
  postcode: /^((post)?plz|postleitzahl|(addr:)?postcode)$/i,
  town: /^(gmd|gemeinde|ort|stadt|(addr:)?city)$/i,
};

const pointFeatureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({
    coordinates: z.tuple([z.number(), z.number()], z.number()),
  }),
});

const parseFeature = (feature: unknown): Address | null => {
  const { data } = pointFeatureSchema.safeParse(feature);
  if (!data) {
    return null;
  }
  const properties = Object.entries(data.properties).filter(
    ([, value]) => typeof value === 'string' || typeof value === 'number',
  );
  const fields = Object.entries(PROPERTY_PATTERNS).map(([field, pattern]) => {
    const property = properties.find(([name]) => pattern.test(name));
    return [field, property && String(property[1])] as const;
  });
  const [lon, lat] = data.geometry.coordinates;
  return parseAddress(Object.fromEntries(fields), { lat, lon });
};

/** Reads a FeatureCollection of points in longitude and latitude. */
export async function* readGeoJsonAddresses(
  file: SourceFile,
): AsyncGenerator<Address | null> {
  const features = pipeline(
    Readable.from(file.readText()),
    Parser.parser({ streamValues: false }),
    Pick.pick({ filter: 'features' }),
    StreamArray.streamArray(),
    // An error destroys the last stream, so the loop below throws it.
    () => undefined,
  );
  for await (const { value } of features as AsyncIterable<{ value: unknown }>) {
    yield parseFeature(value);
  }
}

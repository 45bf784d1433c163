import type { Ring, Vector } from '@sonnensoll/core/roofs';
import { listWalls, toCoordinates } from '@sonnensoll/core/roofs';
import { convertToUtm } from '@sonnensoll/server/geodata/utm';

import type { DemoBuilding } from './layout';
import { DEMO_TOWN, listRoofRings } from './layout';

const GROUND_ELEVATION_M = 210;
const DWELLING_FUNCTION = '31001_1000';
const GARAGE_FUNCTION = '31001_2463';

export const CITY_GML_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<core:CityModel xmlns:core="http://www.opengis.net/citygml/1.0" xmlns:bldg="http://www.opengis.net/citygml/building/1.0" xmlns:gml="http://www.opengis.net/gml" xmlns:xAL="urn:oasis:names:tc:ciq:xsdschema:xAL:2.0">
<gml:boundedBy><gml:Envelope srsName="urn:adv:crs:ETRS89_UTM32*DE_DHHN2016_NH"/></gml:boundedBy>`;

export const CITY_GML_FOOTER = '\n</core:CityModel>\n';

const formatPoint = ([eastM, northM, heightM]: Vector): string =>
  [
    ...convertToUtm(32, toCoordinates(DEMO_TOWN.center, [eastM, northM])),
    GROUND_ELEVATION_M + heightM,
  ]
    .map(value => value.toFixed(3))
    .join(' ');

const formatSurface = (name: string, ring: Ring): string => `
    <bldg:boundedBy>
      <bldg:${name}>
        <bldg:lod2MultiSurface>
          <gml:MultiSurface>
            <gml:surfaceMember>
              <gml:Polygon>
                <gml:exterior>
                  <gml:LinearRing>
                    <gml:posList srsDimension="3">${[...ring, ...ring.slice(0, 1)].map(formatPoint).join(' ')}</gml:posList>
                  </gml:LinearRing>
                </gml:exterior>
              </gml:Polygon>
            </gml:surfaceMember>
          </gml:MultiSurface>
        </bldg:lod2MultiSurface>
      </bldg:${name}>
    </bldg:boundedBy>`;

export const formatCityGmlBuilding = (building: DemoBuilding): string => {
  const roofRings = listRoofRings(building);
  const polygons = roofRings.map(ring => ({ faceId: null, rings: [ring] }));
  const surfaces = [
    ...roofRings.map(ring => formatSurface('RoofSurface', ring)),
    ...listWalls({ polygons }).map(ring => formatSurface('WallSurface', ring)),
  ];
  return `
<core:cityObjectMember>
  <bldg:Building gml:id="${building.id}">
    <bldg:function>${building.isGarage ? GARAGE_FUNCTION : DWELLING_FUNCTION}</bldg:function>${surfaces.join('')}
    <bldg:address><core:Address><core:xalAddress><xAL:AddressDetails>
      <xAL:Locality Type="Town">
        <xAL:LocalityName>${DEMO_TOWN.name}</xAL:LocalityName>
        <xAL:Thoroughfare Type="Street">
          <xAL:ThoroughfareName>${DEMO_TOWN.street.name} ${building.houseNumber}</xAL:ThoroughfareName>
        </xAL:Thoroughfare>
      </xAL:Locality>
    </xAL:AddressDetails></core:xalAddress></core:Address></bldg:address>
  </bldg:Building>
</core:cityObjectMember>`;
};

/** Formats `buildings` as CityGML 1.0, with addresses as Bavaria writes them. */
export const formatCityGmlFile = (buildings: DemoBuilding[]): string =>
  CITY_GML_HEADER +
  buildings.map(formatCityGmlBuilding).join('') +
  CITY_GML_FOOTER;

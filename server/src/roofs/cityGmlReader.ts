import type { UtmZone } from '../geodata/utm';
import { isUtmZone } from '../geodata/utm';
import type { XmlRecordReader } from '../geodata/xmlRecords';
import type { AddressFields } from '../places/addressRecord';
import type { BuildingElement, BuildingModel } from './buildingModel';
import { parseBuilding } from './buildingModel';

const createBuildingElement = (id: string): BuildingElement => ({
  id,
  functionCode: '',
  addresses: [],
  polygons: { RoofSurface: [], WallSurface: [], GroundSurface: [] },
});

/** Accepts "…ETRS89_UTM32*DE_DHHN2016_NH" and "…EPSG::25832". */
const parseZone = (srsName: string): UtmZone => {
  const zone = Number(/(?:UTM|\b258)(\d\d)/.exec(srsName)?.[1]);
  if (!isUtmZone(zone)) {
    throw new Error(
      `srsName must be ETRS89 UTM zone 32 or 33, found "${srsName}"`,
    );
  }
  return zone;
};

const findId = (attributes: Record<string, string>): string =>
  Object.entries(attributes).find(([name]) => /(^|:)id$/.test(name))?.[1] ?? '';

/** Reads CityGML 1.0 and 2.0. A building includes the surfaces of its parts. */
export const createCityGmlReader = (): XmlRecordReader<BuildingModel> => {
  let srsName = '';
  let building = createBuildingElement('');
  let address: AddressFields = {};
  let surfaceName: keyof BuildingElement['polygons'] | null = null;
  let isLod2Geometry = false;
  let ringTexts: string[] = [];
  let ringText = '';

  return {
    rootName: 'CityModel',
    recordName: 'Building',
    handleOpenTag: (name, attributes) => {
      srsName = attributes.srsName ?? srsName;
      switch (name) {
        case 'Building':
          building = createBuildingElement(findId(attributes));
          break;
        case 'RoofSurface':
        case 'WallSurface':
        case 'GroundSurface':
          surfaceName = name;
          break;
        case 'lod2MultiSurface':
          isLod2Geometry = true;
          break;
        case 'Polygon':
          ringTexts = [];
          if (surfaceName && isLod2Geometry) {
            building.polygons[surfaceName].push(ringTexts);
          }
          break;
        case 'LinearRing':
          ringText = '';
          break;
        case 'Address':
          address = {};
          building.addresses.push(address);
          break;
      }
    },
    handleCloseTag: (name, text) => {
      switch (name) {
        case surfaceName:
          surfaceName = null;
          break;
        case 'lod2MultiSurface':
          isLod2Geometry = false;
          break;
        case 'posList':
        case 'pos':
          ringText += ` ${text}`;
          break;
        case 'LinearRing':
          ringTexts.push(ringText);
          break;
        case 'function':
          building.functionCode ||= text.trim();
          break;
        case 'ThoroughfareName':
          address.street = text;
          break;
        case 'ThoroughfareNumber':
          address.houseNumber = text;
          break;
        case 'ThoroughfareNumberSuffix':
          address.suffix = text;
          break;
        case 'PostalCodeNumber':
          address.postcode = text;
          break;
        case 'LocalityName':
          address.town = text;
          break;
      }
    },
    finishRecord: () => parseBuilding(building, parseZone(srsName)),
  };
};

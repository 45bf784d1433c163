/** A directory of the DWD's open data server that the sync job follows. */
export interface DwdFeed {
  directory: string;
  fileNamePattern: RegExp;
  stationListPath?: string;
}

const DUETT_DIRECTORY = 'derived_germany/climate/hourly/duett/radiation_global';
const OBSERVATIONS_DIRECTORY = 'observations_germany/climate';

const createDuettFeed = (period: string): DwdFeed => ({
  directory: `${DUETT_DIRECTORY}/${period}/`,
  // The DWD's temporary files start with an underscore.
  fileNamePattern: /^[^_].*_\d{5}_.*\.zip$/,
  stationListPath: 'help/fg_duett_Beschreibung_Stationen.txt',
});

const createStationFeed = (
  subdirectory: string,
  stationListPrefix: string,
  fileNamePattern: RegExp,
): DwdFeed => {
  const directory = `${OBSERVATIONS_DIRECTORY}/${subdirectory}/`;
  return {
    directory,
    fileNamePattern,
    stationListPath: `${directory}${stationListPrefix}_Beschreibung_Stationen.txt`,
  };
};

/**
 * In the order of a sync run: newest days first, and the grids before the
 * station records that they scale.
 */
export const DWD_FEEDS = {
  duettRecent: createDuettFeed('recent'),
  tenMinutesRecent: createStationFeed(
    '10_minutes/solar/recent',
    'zehn_min_sd',
    /^10minutenwerte_SOLAR_\d{5}_akt\.zip$/,
  ),
  tenMinutesNow: createStationFeed(
    '10_minutes/solar/now',
    'zehn_now_sd',
    /^10minutenwerte_SOLAR_\d{5}_now\.zip$/,
  ),
  duettHistorical: createDuettFeed('historical'),
  monthlyGrids: {
    directory: 'grids_germany/monthly/radiation_global/',
    // From 2005 on.
    fileNamePattern:
      /^grids_germany_monthly_radiation_global_20(0[5-9]|[1-9]\d)\d\d\.zip$/,
  },
  dailyStations: createStationFeed(
    'daily/solar',
    'ST_Tageswerte',
    /^tageswerte_ST_\d{5}_row\.zip$/,
  ),
  hourlyStations: createStationFeed(
    'hourly/solar',
    'ST_Stundenwerte',
    /^stundenwerte_ST_\d{5}_row\.zip$/,
  ),
} satisfies Record<string, DwdFeed>;

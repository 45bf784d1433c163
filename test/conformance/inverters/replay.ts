import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { DeviceHandler } from '@sonnensoll/dev/server/inverters/deviceServer';
import { NOT_FOUND } from '@sonnensoll/dev/server/inverters/deviceServer';
import type { ValuesByModule } from '@sonnensoll/dev/server/inverters/protocols/plenticore';
import { answerProcessData } from '@sonnensoll/dev/server/inverters/protocols/plenticore';
import { requirePlenticoreLogin } from '@sonnensoll/dev/server/inverters/protocols/plenticoreLogin';
import { requireSmaLogin } from '@sonnensoll/dev/server/inverters/protocols/sma';

import type { InverterMake } from '@/api/inverters/registry';

import { serveFixedReplies } from '../../fakes/fakeInverter';

export const REPLAY_PASSWORD = 'replay';

/** Maps a recording's file name to the request that it answers. */
const ROUTES: [fileName: RegExp, route: string][] = [
  [/^GetAPIVersion.*/, '/solar_api/GetAPIVersion.cgi'],
  [/^(GetPowerFlowRealtimeData).*/, '/solar_api/v1/$1.fcgi'],
  [
    /^(GetInverterRealtimeData)_Device_(\d+).*/,
    '/solar_api/v1/$1.cgi?Scope=Device&DeviceId=$2&DataCollection=CommonInverterData',
  ],
  [/^(GetArchiveData)_dailysum.*/, '/solar_api/v1/$1.cgi?SeriesType=DailySum'],
  [/^(GetArchiveData).*/, '/solar_api/v1/$1.cgi?SeriesType=Detail'],
  [/^(Get(Meter|Storage)RealtimeData).*/, '/solar_api/v1/$1.cgi?Scope=System'],
  [/^(Get[A-Za-z]+Info).*/, '/solar_api/v1/$1.cgi'],
  [/^(measurements|yields).*\.xml/, '/$1.xml'],
  [/^measurements_live.*/, '/api/v1/measurements/live'],
  [/^(getdev(data)?)_(\d).*/, '/$1.cgi?device=$3'],
  [/^get[A-Z].*/, '/dyn/$&'],
  [/^ReadRealTimeData.*/, '/'],
  [/^livedata_status.*/, '/api/livedata/status'],
];

const getRoute = (filePath: string): string => {
  const fileName = basename(filePath);
  const match = ROUTES.find(([pattern]) => pattern.test(fileName));
  if (!match) {
    throw new Error(`No route is known for the recording ${fileName}`);
  }
  return fileName.replace(...match);
};

const replayFiles = (filePaths: string[]): DeviceHandler =>
  serveFixedReplies(
    Object.fromEntries(
      filePaths.map(path => [getRoute(path), readFileSync(path, 'utf8')]),
    ),
  );

/** The driver selects its own ids, so the recorded values are regrouped. */
const replayProcessData = (filePaths: string[]): DeviceHandler => {
  const modules: ValuesByModule = {};
  for (const filePath of filePaths) {
    const recording = JSON.parse(readFileSync(filePath, 'utf8')) as {
      moduleid: string;
      processdata: { id: string; value: number }[];
    }[];
    for (const { moduleid, processdata } of recording) {
      modules[moduleid] = Object.fromEntries(
        processdata.map(({ id, value }) => [id, value]),
      );
    }
  }
  return requirePlenticoreLogin(REPLAY_PASSWORD, request =>
    request.path === '/api/v1/processdata'
      ? answerProcessData(modules, request)
      : NOT_FOUND,
  );
};

/** A recording with `?inv=` also serves as the list, if that is missing. */
const replayOpenDtu =
  (filePaths: string[]): DeviceHandler =>
  request => {
    const matchingPaths = filePaths.filter(
      path => path.endsWith('_inv.json') === request.query.has('inv'),
    );
    return replayFiles(matchingPaths.length > 0 ? matchingPaths : filePaths)(
      request,
    );
  };

/** No login was recorded, so those of the simulated devices are used. */
export const createReplayHandler = (
  make: InverterMake,
  filePaths: string[],
): DeviceHandler => {
  if (filePaths.some(path => basename(path).startsWith('processdata'))) {
    return replayProcessData(filePaths);
  }
  if (make === 'sma') {
    return requireSmaLogin(REPLAY_PASSWORD, replayFiles(filePaths));
  }
  return make === 'hoymiles'
    ? replayOpenDtu(filePaths)
    : replayFiles(filePaths);
};

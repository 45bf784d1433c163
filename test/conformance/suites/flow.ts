import assert from 'node:assert/strict';

import type { LinkName } from '@sonnensoll/core/flow';
import {
  computeFlowState,
  convertLivePowers,
  LINK_NAMES,
} from '@sonnensoll/core/flow';

import { assertMatches } from '../inverters/assertMatches';
import { readRecording } from '../inverters/readRecording';
import type { Recording } from '../inverters/recording';
import type { ConformanceSuite } from '../suite';

interface FlowCase extends Recording {
  /** The load that the device itself reports. */
  houseW: number;
  /** The links with a forward arrow. All others must be idle. */
  activeLinks: LinkName[];
}

const SELF_USE: LinkName[] = ['modulesToInverter', 'inverterToHouse'];

const FLOW_CASES: FlowCase[] = [
  {
    make: 'fronius',
    directory: 'fronius/symo-meter',
    houseW: 2814.74,
    activeLinks: [...SELF_USE, 'gridToHouse'],
  },
  {
    make: 'fronius',
    directory: 'fronius/symo-meter',
    filePattern: /night/,
    houseW: 975.31,
    activeLinks: ['gridToHouse'],
  },
  {
    make: 'fronius',
    directory: 'fronius/gen24-meter',
    houseW: 695.68,
    activeLinks: [...SELF_USE, 'gridToHouse'],
  },
  {
    make: 'fronius',
    directory: 'fronius/gen24-battery',
    houseW: 2459.31,
    activeLinks: [...SELF_USE, 'gridToHouse'],
  },
  {
    make: 'fronius',
    directory: 'fronius/primo-two-inverters',
    houseW: 2218.93,
    activeLinks: [...SELF_USE, 'gridToHouse'],
  },
  {
    make: 'fronius',
    directory: 'fronius/symo-hybrid-charging',
    houseW: 477.74,
    activeLinks: [...SELF_USE, 'inverterToBattery', 'inverterToGrid'],
  },
  {
    make: 'fronius',
    directory: 'fronius/symo-hybrid-full',
    houseW: 235.26,
    activeLinks: [...SELF_USE, 'inverterToGrid'],
  },
  {
    make: 'kostal',
    directory: 'kostal/plenticore-battery',
    houseW: 512,
    activeLinks: [...SELF_USE, 'inverterToBattery', 'gridToHouse'],
  },
];

const runSuite: ConformanceSuite = async ({ samplesDirectory, runCheck }) => {
  for (const { houseW, activeLinks, ...recording } of FLOW_CASES) {
    await runCheck(
      `${recording.directory}: ${activeLinks.join(', ')}`,
      async () => {
        const snapshot = await readRecording(
          samplesDirectory,
          recording,
          connection => connection.readSnapshot(),
        );
        const state = computeFlowState(
          convertLivePowers(snapshot, snapshot.battery !== null),
        );
        for (const link of LINK_NAMES) {
          assert.equal(
            Math.sign(state.linksW[link] ?? NaN),
            activeLinks.includes(link) ? 1 : 0,
            `${link} has the wrong direction`,
          );
        }
        assertMatches(state.houseW, houseW);
      },
    );
  }
};

export default runSuite;

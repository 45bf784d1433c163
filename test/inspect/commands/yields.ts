import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  assertYieldFileSize,
  formatYieldQuestion,
  openYieldFile,
  previewYieldImport,
} from '@sonnensoll/core/yieldFiles';

import type { InspectCommand } from '../command';

const command: InspectCommand = {
  parameterNames: ['FILE'],
  inspect: async path => {
    assertYieldFileSize((await stat(path)).size);
    const file = await openYieldFile(await readFile(path), {
      fileName: basename(path),
    });
    const { mapping, questions, yields } = await previewYieldImport(file);
    if (!yields || questions.length > 0) {
      throw new Error(questions.map(formatYieldQuestion).join('\n'));
    }
    const { days, spans, ...summary } = yields;
    const { columnIds = [], unit, kind, rowPeriod } = mapping;
    return {
      ...summary,
      columns: columnIds.map(id => file.columns[id]?.label),
      unit,
      kind,
      rowPeriod,
      dayCount: days.length,
      spanCount: spans.length,
    };
  },
};

export default command;

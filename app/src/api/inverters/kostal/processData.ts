import { z } from 'zod';

import type { SendRequest } from '@/api/inverters/http';
import { createJsonPost } from '@/api/inverters/http';
import { ignoreUnsupported } from '@/api/inverters/InverterError';
import {
  optionalNumberSchema,
  parseReply,
  requestJson,
} from '@/api/inverters/replies';

const PATH = '/api/v1/processdata';

const selectionSchema = z.array(
  z.object({ moduleid: z.string(), processdataids: z.array(z.string()) }),
);

const modulesSchema = z.array(
  z.object({
    moduleid: z.string(),
    processdata: z.array(
      z.object({ id: z.string(), value: optionalNumberSchema }),
    ),
  }),
);

type Selection = z.infer<typeof selectionSchema>;

/** A module that exists but could not be read has an empty `processdata`. */
export type ProcessData = z.infer<typeof modulesSchema>;

/** One unknown id fails a whole request, so only listed ids are selected. */
const selectAvailable = async (
  sendInSession: SendRequest,
  idsByModule: Record<string, string[]>,
): Promise<Selection> => {
  const available = await ignoreUnsupported(
    requestJson(sendInSession, { path: PATH }, selectionSchema),
  );
  return Object.entries(idsByModule)
    .map(([moduleid, ids]) => {
      const listed = available?.find(module => module.moduleid === moduleid);
      const processdataids = available
        ? ids.filter(id => listed?.processdataids.includes(id))
        : ids;
      return { moduleid, processdataids };
    })
    .filter(({ processdataids }) => processdataids.length > 0);
};

/** A G2 fails some combined requests, which are then split by module. */
const readSelection = async (
  sendInSession: SendRequest,
  selection: Selection,
): Promise<ProcessData> => {
  const reply = await sendInSession(createJsonPost(PATH, selection));
  if (reply.status !== 404 && reply.status !== 500) {
    return parseReply(reply, modulesSchema);
  }
  if (selection.length <= 1) {
    return reply.status === 404
      ? []
      : selection.map(({ moduleid }) => ({ moduleid, processdata: [] }));
  }
  const modules: ProcessData = [];
  for (const module of selection) {
    modules.push(...(await readSelection(sendInSession, [module])));
  }
  return modules;
};

export const readProcessData = async (
  sendInSession: SendRequest,
  idsByModule: Record<string, string[]>,
): Promise<ProcessData> =>
  readSelection(
    sendInSession,
    await selectAvailable(sendInSession, idsByModule),
  );

export const getProcessValue = (
  data: ProcessData,
  moduleId: string,
  valueId: string,
): number | null =>
  data
    .find(({ moduleid }) => moduleid === moduleId)
    ?.processdata.find(({ id }) => id === valueId)?.value ?? null;

import type { DateRange } from '@sonnensoll/core/calendar';
import type {
  ConfirmationQuestion,
  ProgressCallback,
  YieldFile,
  YieldMapping,
} from '@sonnensoll/core/yieldFiles';
import { previewYieldImport, scaleProgress } from '@sonnensoll/core/yieldFiles';

import type {
  Answers,
  ImportDraft,
  ParsedDraft,
  PreviewContext,
} from './importDrafts';

/** An answer to a question, or a change in the preview. */
export type DraftEdit =
  | { choices: Partial<YieldMapping> }
  | { confirmedCode: ConfirmationQuestion['code'] }
  | { range: DateRange };

const getLayoutKey = ({
  dateHeading,
  sampleDate,
  columns,
}: YieldFile): string =>
  JSON.stringify([
    dateHeading,
    sampleDate.replace(/\w+/g, '0'),
    columns.map(({ label, unit }) => [label, unit]),
  ]);

/** An edit carries over to a file of the same layout that is in the same state. */
const isEditShared = (
  edit: DraftEdit,
  edited: ParsedDraft,
  other: ParsedDraft,
): boolean => {
  if (
    'range' in edit ||
    getLayoutKey(edited.file) !== getLayoutKey(other.file)
  ) {
    return false;
  }
  if ('choices' in edit) {
    const fields = Object.keys(edit.choices) as (keyof YieldMapping)[];
    return fields.every(
      field =>
        String(edited.preview.mapping[field]) ===
        String(other.preview.mapping[field]),
    );
  }
  // A question that names a date range concerns only its own file.
  return other.preview.questions.some(
    question => question.code === edit.confirmedCode && !('from' in question),
  );
};

const applyEdit = (answers: Answers, edit: DraftEdit): Answers => {
  const { choices, confirmedCodes = [], range } = answers;
  if ('range' in edit) {
    return { ...answers, range: edit.range };
  }
  if ('confirmedCode' in edit) {
    return {
      ...answers,
      confirmedCodes: [...confirmedCodes, edit.confirmedCode],
    };
  }
  // Confirmations applied to the old values, and unit and kind to the old column.
  const keptChoices = edit.choices.columnIds
    ? { dateOrder: choices?.dateOrder }
    : choices;
  return { range, choices: { ...keptChoices, ...edit.choices } };
};

/** Applies `edit` to `edited` and to the files like it, and previews them again. */
export const editDrafts = async (
  drafts: readonly ImportDraft[],
  { edited, edit }: { edited: ParsedDraft; edit: DraftEdit },
  context: PreviewContext,
  onProgress: ProgressCallback,
): Promise<ImportDraft[]> => {
  const affected = drafts
    .filter((draft): draft is ParsedDraft => !draft.problem)
    .filter(
      draft => draft.id === edited.id || isEditShared(edit, edited, draft),
    );
  const updatedById = new Map<number, ParsedDraft>();
  for (const [index, draft] of affected.entries()) {
    const answers = applyEdit(draft.answers, edit);
    const preview = await previewYieldImport(draft.file, {
      ...context,
      ...answers,
      onProgress: scaleProgress(onProgress, index, affected.length),
    });
    updatedById.set(draft.id, { ...draft, answers, preview });
  }
  return drafts.map(draft => updatedById.get(draft.id) ?? draft);
};

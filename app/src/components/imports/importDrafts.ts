import type {
  PreviewOptions,
  ProgressCallback,
  YieldFile,
  YieldFileProblem,
  YieldPreview,
} from '@sonnensoll/core/yieldFiles';
import {
  assertSelectionSize,
  assertYieldFileSize,
  openYieldFile,
  previewYieldImport,
  scaleProgress,
  YieldFileError,
} from '@sonnensoll/core/yieldFiles';

import type { PickedFile } from '@/types/services';
import { logger } from '@/utils/logger';

export type Answers = Pick<
  PreviewOptions,
  'choices' | 'confirmedCodes' | 'range'
>;

export type PreviewContext = Required<Pick<PreviewOptions, 'kwp' | 'today'>>;

interface DraftIdentity {
  /** The file's index in the selection. */
  id: number;
  fileName: string;
}

export interface ParsedDraft extends DraftIdentity {
  file: YieldFile;
  answers: Answers;
  preview: YieldPreview;
  problem?: undefined;
}

interface FailedDraft extends DraftIdentity {
  problem: YieldFileProblem | { code: 'readFailed' };
}

/** A picked file that is not stored yet. */
export type ImportDraft = ParsedDraft | FailedDraft;

const getProblem = (error: unknown): FailedDraft['problem'] => {
  if (error instanceof YieldFileError) {
    return error.problem;
  }
  // The message can hold the file's name, and portals put addresses in it.
  logger.error('reading a picked file failed', (error as Error).name);
  return { code: 'readFailed' };
};

/** Reads the files one after another. A file that fails gets a `problem`. */
export const openDrafts = async (
  pickedFiles: readonly PickedFile[],
  context: PreviewContext,
  onProgress: ProgressCallback,
): Promise<ImportDraft[]> => {
  const drafts: ImportDraft[] = [];
  let loadedByteCount = 0;
  for (const [
    id,
    { fileName, sizeBytes, readBytes },
  ] of pickedFiles.entries()) {
    const onFileProgress = scaleProgress(onProgress, id, pickedFiles.length);
    try {
      assertYieldFileSize(sizeBytes);
      assertSelectionSize(loadedByteCount + sizeBytes);
      const file = await openYieldFile(await readBytes(), {
        fileName,
        onProgress: scaleProgress(onFileProgress, 0, 2),
      });
      const preview = await previewYieldImport(file, {
        ...context,
        onProgress: scaleProgress(onFileProgress, 1, 2),
      });
      loadedByteCount += sizeBytes;
      drafts.push({ id, fileName, file, answers: {}, preview });
    } catch (error) {
      drafts.push({ id, fileName, problem: getProblem(error) });
    }
  }
  return drafts;
};

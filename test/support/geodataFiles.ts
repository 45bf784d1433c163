import { zipSync } from 'fflate';

/** Drains a geodata reader, which yields `null` for each skipped record. */
export const collectRecords = async <Item>(
  reader: AsyncIterable<Item | null>,
): Promise<{ records: Item[]; skippedCount: number }> => {
  const records: Item[] = [];
  let skippedCount = 0;
  for await (const record of reader) {
    if (record === null) {
      skippedCount += 1;
    } else {
      records.push(record);
    }
  }
  return { records, skippedCount };
};

export const createZip = (
  members: Record<string, string | Buffer>,
): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(members).map(([name, content]) => [
        name,
        Buffer.from(content),
      ]),
    ),
  );

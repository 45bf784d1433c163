import { SaxesParser } from 'saxes';

/** Describes a document that is a long list of records. Names lack prefixes. */
export interface XmlRecordReader<Item> {
  rootName: string;
  recordName: string;
  handleOpenTag: (name: string, attributes: Record<string, string>) => void;
  /** `text` is the content of an element without children. */
  handleCloseTag: (name: string, text: string) => void;
  /** Returns the record that has just closed, or `null` if it is invalid. */
  finishRecord: () => Item | null;
}

const MAX_DEPTH = 100;
const MAX_RECORD_LENGTH = 50_000_000;

const removePrefix = (name: string): string =>
  name.slice(name.indexOf(':') + 1);

/**
 * Streams the records of an XML document. Malformed XML inside a record yields
 * `null`. Anywhere else it throws, and so does a truncated document.
 */
export async function* readXmlRecords<Item>(
  chunks: AsyncIterable<string>,
  reader: XmlRecordReader<Item>,
): AsyncGenerator<Item | null> {
  const parser = new SaxesParser();
  const records: (Item | null)[] = [];
  let recordState: 'outside' | 'wellFormed' | 'malformed' = 'outside';
  let depth = 0;
  let text = '';

  const appendText = (part: string): void => {
    text += part;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', tag => {
    const name = removePrefix(tag.name);
    if (depth === 0 && name !== reader.rootName) {
      throw parser.makeError(
        `expected the root <${reader.rootName}>, found <${name}>`,
      );
    }
    depth += 1;
    if (depth > MAX_DEPTH) {
      throw parser.makeError(`elements are nested more than ${MAX_DEPTH} deep`);
    }
    if (name === reader.recordName) {
      recordState = 'wellFormed';
    }
    text = '';
    reader.handleOpenTag(name, tag.attributes);
  });
  parser.on('closetag', tag => {
    const name = removePrefix(tag.name);
    depth -= 1;
    reader.handleCloseTag(name, text);
    text = '';
    if (name === reader.recordName) {
      records.push(recordState === 'wellFormed' ? reader.finishRecord() : null);
      recordState = 'outside';
    }
  });
  parser.on('error', error => {
    if (recordState === 'outside') {
      throw new Error(`malformed XML at ${error.message}`);
    }
    recordState = 'malformed';
  });

  let pendingLength = 0;
  for await (const chunk of chunks) {
    parser.write(chunk);
    pendingLength = records.length > 0 ? 0 : pendingLength + chunk.length;
    if (pendingLength > MAX_RECORD_LENGTH) {
      throw new Error(
        `no <${reader.recordName}> ends within ${MAX_RECORD_LENGTH} characters`,
      );
    }
    yield* records.splice(0);
  }
  if (depth > 0) {
    throw new Error(
      `the file is truncated: <${reader.rootName}> is not closed`,
    );
  }
  parser.close();
}

// Saves a text sample again as a spreadsheet or an editor would.

const ISO_DATE = /^("?)(\d{4})-?(\d\d)-?(\d\d)\b/gm;
const GERMAN_DATE = /^("?)(\d\d)\.(\d\d)\.(?:20)?(\d\d)\b/gm;
const SLASH_DATE = /^("?)(\d\d)\/(\d\d)\/(\d{4})\b/gm;

const replaceDelimiter = (text: string, delimiter: string): string => {
  const original = text.includes(';') ? ';' : ',';
  const tokens = new RegExp(`"[^"]*"|${original}|[^${original}\\r\\n]+`, 'g');
  return text.replace(tokens, token => {
    if (token === original) {
      return delimiter;
    }
    return token.includes(delimiter) && !token.startsWith('"')
      ? `"${token}"`
      : token;
  });
};

const writeIsoDates = (text: string): string =>
  text
    .replace(
      GERMAN_DATE,
      (_, quote: string, day: string, month: string, year: string) =>
        `${quote}20${year}-${month}-${day}`,
    )
    .replace(SLASH_DATE, text.includes('dd/MM') ? '$1$4-$3-$2' : '$1$4-$2-$3');

export const createYieldVariants = (
  fileName: string,
  bytes: Buffer,
): Record<string, Buffer> => {
  if (/\.xlsx?$/.test(fileName)) {
    return {};
  }
  const text = new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(
    bytes,
  );
  const variants = {
    'LF line ends': text.replace(/\r?\n/g, '\n'),
    'CRLF line ends': text.replace(/\r?\n/g, '\r\n'),
    'CR line ends': text.replace(/\r?\n/g, '\r'),
    'title rows': `Anlage Müller, 9,8 kWp\nExportiert am 03.02.2026\n\n${text}`,
    ...(fileName.endsWith('.csv') && {
      semicolons: replaceDelimiter(text, ';'),
      commas: replaceDelimiter(text, ','),
      tabs: replaceDelimiter(text, '\t'),
      'ISO dates': writeIsoDates(text),
      'German dates': writeIsoDates(text).replace(ISO_DATE, '$1$4.$3.$2'),
    }),
  };
  return {
    ...Object.fromEntries(
      Object.entries(variants)
        .filter(([, variant]) => variant !== text)
        .map(([name, variant]) => [name, Buffer.from(variant)]),
    ),
    'UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le'),
  };
};

export interface ListedFile {
  name: string;
  /** Modification time and size as listed; empty if the listing has none. */
  fingerprint: string;
}

// The name comes from `href`, because the server shortens long link texts.
const FILE_LINK_PATTERN = /<a href="(\w[\w.-]*)">[^<]*<\/a>([^<\n]*)/g;

/** Parses a directory index of the DWD's open data server. */
export const parseListing = (html: string): ListedFile[] => {
  if (!html.includes('Index of') || !html.includes('</html>')) {
    throw new Error('the response is not a complete directory listing');
  }
  return [...html.matchAll(FILE_LINK_PATTERN)].map(
    ([, name = '', details = '']) => ({
      name,
      fingerprint: details.trim().replace(/\s+/g, ' '),
    }),
  );
};

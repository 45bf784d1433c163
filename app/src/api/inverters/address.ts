export type AddressProblem = 'empty' | 'malformed' | 'notHomeNetwork';

export interface InverterAddress {
  /** The canonical `host` or `host:port`, to store and to display. */
  address: string;
  host: string;
  /** Null selects the make's default port. */
  port: number | null;
}

type ParsedAddress =
  | ({ isValid: true } & InverterAddress)
  | { isValid: false; problem: AddressProblem };

const MAX_TEXT_LENGTH = 2000;
const MAX_PORT = 65_535;
const HTTPS_PORT = 443;
const HOME_DOMAINS = ['.local', '.fritz.box'];

// Credentials, path, query and fragment of a pasted URL are discarded.
const URL_PATTERN =
  /^(?:https?:\/\/)?(?:[^/?#\\@]*@)?([a-z\d._-]+)(?::(\d{1,5}))?(?:[/?#].*)?$/;
const LABEL_PATTERN = /^[a-z\d_][a-z\d_-]{0,62}$/;
// Resolvers take "134744072" and "0x8080808" for IPv4 addresses.
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[\da-f]*)$/;

const isOctet = (label: string): boolean =>
  /^\d{1,3}$/.test(label) && Number(label) <= 255;

const isPrivateIpv4 = ([first, second = 0]: number[]): boolean =>
  first === 10 ||
  first === 127 ||
  (first === 169 && second === 254) ||
  (first === 172 && second >= 16 && second <= 31) ||
  (first === 192 && second === 168);

const parseHost = (
  text: string,
): { host: string; isHomeNetwork: boolean } | null => {
  const host = text.replace(/\.$/, '');
  const labels = host.split('.');
  if (labels.length === 4 && labels.every(isOctet)) {
    // Displays pad octets with zeros, which a resolver would read as octal.
    const octets = labels.map(Number);
    return { host: octets.join('.'), isHomeNetwork: isPrivateIpv4(octets) };
  }
  if (
    labels.every(label => NUMERIC_LABEL_PATTERN.test(label)) ||
    !labels.every(label => LABEL_PATTERN.test(label))
  ) {
    return null;
  }
  return {
    host,
    isHomeNetwork:
      labels.length === 1 || HOME_DOMAINS.some(domain => host.endsWith(domain)),
  };
};

/** Parses a typed or pasted address, without any network access. */
export const parseInverterAddress = (text: string): ParsedAddress => {
  if (text.length > MAX_TEXT_LENGTH) {
    return { isValid: false, problem: 'malformed' };
  }
  // The German numeric keypad has a comma in place of the dot.
  const normalizedText = text
    .trim()
    .toLowerCase()
    .replace(/,/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1');
  if (normalizedText === '') {
    return { isValid: false, problem: 'empty' };
  }

  const [, hostText = '', portText] = URL_PATTERN.exec(normalizedText) ?? [];
  const parsedHost = parseHost(hostText);
  const port = portText === undefined ? null : Number(portText);
  if (!parsedHost || port === 0 || (port ?? 0) > MAX_PORT) {
    return { isValid: false, problem: 'malformed' };
  }
  const { host, isHomeNetwork } = parsedHost;
  if (!isHomeNetwork) {
    return { isValid: false, problem: 'notHomeNetwork' };
  }
  // Devices are read over HTTP, which the HTTPS port never serves.
  return port === null || port === HTTPS_PORT
    ? { isValid: true, address: host, host, port: null }
    : { isValid: true, address: `${host}:${port}`, host, port };
};

// The vocabulary of column headings. The patterns apply to the output of
// normalizeHeading, and "..?" matches an umlaut in any spelling or encoding.
import type { YieldUnit } from './units';
import { parseUnit } from './units';

/** `generic` names only a quantity, such as "Energy (kWh)", or nothing. */
export type ColumnRole =
  'generation' | 'generic' | 'unknown' | 'feedIn' | 'other';

export const MAX_HEADING_LENGTH = 200;

const OTHER_UNIT =
  /[%€$°℃㎡²]|[[(](v|a|hz|h|t|kg|k?var?)[\])]|(\/|pro|per|wh)[ _]?(kwp?|m2)\b/i;
const OTHER_QUANTITY =
  /theor|anticip|expect|forecast|progno|erwart|\bsoll|\bplan\b|target|spe[cz]ifi|efficien|\bratio\b|\brate\b|quote|autark|strahl|radia|peak|\bp?max|\bmin\b|spitze|volt(?!ai)|spannung|\bcurrent$|temp|frequen|\bco\b|\beuro?\b|cost|kosten|revenue|income|earning|saving|erl..?s\b|verg..?tung|preis|price|loss|verlust|reactive|blind|status|serial|serien|\b(sn|id|nr|soc)\b|capacity|install|\bhours\b|abweich|vorjahr/;
const FEED_IN =
  /einspeis|eingespeist|feed|\bfed\b|export|teruglever|to grid|grid return|\bsold\b|\bsell|berschuss/;
const OTHER_FLOW =
  /verbr|consum|\bload\b|\blast\b|\buse|usage|bezug|bezogen|purchas|\bbuy|import|grid|netz|batt|akku|speicher|charg|ladung|laden|\bself|eigen|dire[ck]t|wallbox|pump|heiz|to (home|house)|^(aus|von|from) (pv|solar)/;
const GENERATION =
  /\bpv|solar|photovolt|erzeug|\bprod|produ[ckz]|generat|ertr..?g|yield|opwek|opbrengst|gesamtanlage|total system|wechselrichter|inverter|\b(inv|wr|pac|eac|psum)\b|\be ?(total|today|day)\b|wh out/;
const GENERIC_WORD =
  /^([km]?wh?|(tages|monats|gesamt)?(energie|leistung|wert)e?|energy|power|value|state|output|ac|active|z..?hler(stand)?|stand|meter|counter|reading|total|gesamt|daily|day|today|tag|monthly|month|monat|year|jahr|in|per|pro|)$/;

/** Returns lower-case words, without digits and punctuation. */
export const normalizeHeading = (heading: string): string =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z])(kWh)/g, '$1 $2')
    .replace(/([a-z]{2}|Wh)(?=[A-Z])/g, '$1 ')
    .toLowerCase()
    .replace(/[^\u0308a-zß-ÿ\ufffd]+/g, ' ')
    .trim();

export const getColumnRole = (heading: string): ColumnRole => {
  const words = normalizeHeading(heading);
  if (OTHER_UNIT.test(heading) || OTHER_QUANTITY.test(words)) {
    return 'other';
  }
  if (FEED_IN.test(words)) {
    return 'feedIn';
  }
  if (OTHER_FLOW.test(words)) {
    return 'other';
  }
  if (GENERATION.test(words)) {
    return 'generation';
  }
  return words.split(' ').every(word => GENERIC_WORD.test(word))
    ? 'generic'
    : 'unknown';
};

/** Whether `heading` names more than the quantity, as "Ertrag Garage" does. */
export const hasQualifier = (heading: string): boolean =>
  normalizeHeading(heading)
    .split(' ')
    .some(word => !GENERATION.test(word) && !GENERIC_WORD.test(word));

/** Ignores a rating such as the "10 kW" in a system's name. */
export const findHeadingUnit = (heading: string): YieldUnit | undefined =>
  normalizeHeading(heading.replace(/\d ?kw\b/gi, ''))
    .replace(/\bkilo(?=watt)/g, 'k')
    .replace(/watt ?(stunden|hours)\b/g, 'wh')
    .replace(/watts?\b/g, 'w')
    .replace(/\b([km]) (?=wh?\b)/g, '$1')
    .split(' ')
    .map(parseUnit)
    .filter(unit => unit !== undefined)
    .pop();

const HEADING_TRAITS = {
  counter: /z..?hlerst|\bstand\b|counter|meter reading|lifetime|[ck]umul/,
  perDay: /\btag|t..?glich|heute|daily|\be?(to)?day\b/,
  perMonth: /monat|month/,
  total: /total|gesamt|\btot\b|z..?hler|meter/,
  photovoltaic: /\bpv\b|solar|photovolt/,
  component:
    /tracker|string|mppt?|phase|\bdc\b|\bl\b|wechselrichter|inverter|\b(inv|wr)\b/,
  deviceKey:
    /^(entity|statistic|sensor|device|ger..?te?|inverter|inv|wr|wechselrichter|plant|anlagen?|serial|serien|sn)( ?(id|name|sn|number|nummer))?$/,
  quality: /^(quality|qualit..?t)$/,
  timestamp: /date|datum|time|zeit|epoch|unix|^(ts|start|tag|day|monat|month)$/,
  year: /^(jahr|year|jaar)$/,
  month: /^(monat|month|maand)$/,
  day: /^(tag|day|dag)$/,
  hour: /^(stunde|hour|uur)$/,
};

export type HeadingTrait = keyof typeof HEADING_TRAITS;

export const hasTrait = (heading: string, trait: HeadingTrait): boolean =>
  HEADING_TRAITS[trait].test(normalizeHeading(heading));

import { htmlEscape } from 'escape-goat';

/** Text in which every interpolated value has been escaped. */
export interface Markup {
  source: string;
}

type HtmlValue = Markup | Markup[] | string | number | false | undefined;

const toSource = (value: HtmlValue): string => {
  if (value === false || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(toSource).join('');
  }
  return typeof value === 'object' ? value.source : htmlEscape(String(value));
};

/** Template tag that escapes every value except the result of another `html`. */
export const html = (
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Markup => ({
  source: strings.map((text, index) => text + toSource(values[index])).join(''),
});

import { escape } from 'es-toolkit';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string. False, null and undefined insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}

/** For `markup` that contains no user text, or whose producer has escaped it. */
export function trustMarkup(markup: string): Html {
  return { markup };
}

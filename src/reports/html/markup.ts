/** HTML that is already safe. Only `markup` and constants create it. */
export interface Markup {
  readonly html: string;
}

/** Strings are escaped; `false` and `null` render nothing. */
export type Fragment = Markup | string | number | false | null | Fragment[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderFragment(fragment: Fragment): string {
  if (fragment === false || fragment === null) {
    return '';
  }
  if (Array.isArray(fragment)) {
    // Unlike `join`, concatenation does not copy the photos at every level.
    return fragment.reduce<string>(
      (html, each) => html + renderFragment(each),
      '',
    );
  }
  return typeof fragment === 'object'
    ? fragment.html
    : String(fragment).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** A template tag that escapes every value, in text and in quoted attributes. */
export function markup(
  literals: TemplateStringsArray,
  ...fragments: Fragment[]
): Markup {
  return {
    html: fragments.reduce<string>(
      (html, fragment, index) =>
        html + renderFragment(fragment) + literals[index + 1],
      literals[0],
    ),
  };
}

/** Users' text within a line: it keeps its own direction and line breaks. */
export function renderText(text: string): Markup | null {
  return text.trim() === '' ? null : markup`<bdi>${text.trim()}</bdi>`;
}

/** Users' paragraphs: each one aligns with its own script's direction. */
export function renderParagraphs(text: string): Markup | null {
  return text.trim() === ''
    ? null
    : markup`<div class="paragraphs">${text.trim()}</div>`;
}

/** Separates the parts that are present with a middle dot. */
export function joinParts(parts: Fragment[]): Markup | null {
  const presentParts = parts.filter(Boolean);
  return presentParts.length === 0
    ? null
    : markup`${presentParts.map((part, index) => [index > 0 && ' · ', part])}`;
}

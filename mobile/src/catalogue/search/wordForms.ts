const IRREGULAR_PLURALS = [
  ['mouse', 'mice'],
  ['knife', 'knives'],
  ['shelf', 'shelves'],
];

/** For a word that shoppers type, the singular words that a catalogue can use for the same product. */
const SYNONYMS = new Map(
  Object.entries({
    television: ['tv'],
    tv: ['television'],
    notebook: ['laptop'],
    pc: ['computer', 'desktop'],
    smartphone: ['phone'],
    cellphone: ['phone', 'smartphone'],
    phone: ['smartphone'],
    earphone: ['earbud'],
    earbud: ['earphone'],
    cord: ['cable'],
    adaptor: ['adapter'],
    gamepad: ['controller'],
    fridge: ['refrigerator'],
    refrigerator: ['fridge'],
    grey: ['gray'],
    gray: ['grey'],
  }),
);

/** Phrases that shoppers type, with the wording that manufacturers use for the same product. */
const PHRASE_SYNONYMS: readonly [RegExp, string][] = [
  [/\b((usb|memory) +(stick|key)|(thumb|pen) *drive)s?\b/i, 'flash drive'],
  [/\bflat[ -]*(screen|panel) +(?=tv|television|monitor)/i, ''],
  [/\bps(\d)\b/i, 'playstation $1'],
  [/\bvideo +cameras?\b/i, 'camcorder'],
  [/\bwashing +machines?\b/i, 'washer'],
];

/** Returns `text` in the manufacturers' wording; unchanged when it has no known phrase. */
export function rewordQuery(text: string): string {
  return PHRASE_SYNONYMS.reduce(
    (result, [pattern, wording]) => result.replace(pattern, wording),
    text,
  );
}

function pluralizeTerm(term: string): string {
  if (/[^aeiou]y$/.test(term)) {
    return `${term.slice(0, -1)}ies`;
  }
  return /(s|x|ch|sh)$/.test(term) ? `${term}es` : `${term}s`;
}

export function isPlural(term: string): boolean {
  return (
    /[^s]s$/.test(term) ||
    IRREGULAR_PLURALS.some(([, plural]) => plural === term)
  );
}

/** Returns `term` with its English plural and singular forms. */
export function listInflections(term: string): string[] {
  if (!/^[a-z]{2,}$/.test(term)) {
    return [term];
  }
  const singulars = [
    term.slice(0, -1),
    term.slice(0, -2),
    `${term.slice(0, -3)}y`,
  ].filter(singular => singular.length > 1 && pluralizeTerm(singular) === term);
  return (
    IRREGULAR_PLURALS.find(forms => forms.includes(term)) ?? [
      term,
      pluralizeTerm(term),
      ...singulars,
    ]
  );
}

/** Returns the synonyms of `term`, in each inflection. */
export function listSynonyms(term: string): string[] {
  return listInflections(term)
    .flatMap(form => SYNONYMS.get(form) ?? [])
    .flatMap(listInflections);
}

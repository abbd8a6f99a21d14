export interface TermsBlock {
  type: 'heading' | 'paragraph';
  text: string;
}

/** Splits `Retailer.terms` at blank lines and around each line that starts with `# `. */
export function parseTerms(terms: string): TermsBlock[] {
  return terms
    .replace(/\r\n?/g, '\n')
    .replace(/^# .*/gm, '\n$&\n')
    .split(/\n\s*\n/)
    .map(text => text.trim())
    .filter(text => text !== '')
    .map(text =>
      text.startsWith('# ')
        ? {type: 'heading', text: text.slice(2).trim()}
        : {type: 'paragraph', text},
    );
}

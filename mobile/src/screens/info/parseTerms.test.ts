import {expect, it} from '@jest/globals';
import {parseTerms} from './parseTerms';

it.each(['\n', '\r\n'])(
  'splits headings and paragraphs with the line ending %j',
  lineEnding => {
    const lines = [
      '# Returns',
      'Within 14 days,',
      'see # 3.',
      ' ',
      '',
      '<b>Free</b>',
      '# Guarantee',
      '# Data',
    ];
    expect(parseTerms(lines.join(lineEnding))).toEqual([
      {type: 'heading', text: 'Returns'},
      {type: 'paragraph', text: 'Within 14 days,\nsee # 3.'},
      {type: 'paragraph', text: '<b>Free</b>'},
      {type: 'heading', text: 'Guarantee'},
      {type: 'heading', text: 'Data'},
    ]);
  },
);

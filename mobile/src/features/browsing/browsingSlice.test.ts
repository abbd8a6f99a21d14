import {expect, it} from '@jest/globals';
import {browsingSlice, querySubmitted} from './browsingSlice';

function submitQueries(queries: string[]) {
  return queries
    .map(query => querySubmitted(query))
    .reduce(browsingSlice.reducer, browsingSlice.getInitialState())
    .recentQueries;
}

it('keeps the 10 newest queries', () => {
  const queries = Array.from({length: 12}, (_, index) => `query ${index}`);
  expect(submitQueries(queries)).toEqual(queries.slice(2).reverse());
});

it('ignores blank queries and merges those that differ in case or spacing', () => {
  expect(submitQueries(['oled tv', 'laptop', '  ', ' OLED   tv '])).toEqual([
    'OLED tv',
    'laptop',
  ]);
});

/** Distinct non-negative integers in ascending order. */
export type Postings = readonly number[];

/** Edits in the order made: a posting to add, or `encodeRemoval(posting)`. */
export type PostingEdits = readonly number[];

/** Maps a posting to a negative edit, and that edit back to the posting. */
export function encodeRemoval(posting: number): number {
  return -1 - posting;
}

/** Encodes `postings` as a JSON array of gaps, which the engine's native parser reads fastest. */
export function encodePostings(postings: Postings): string {
  const gaps = postings.slice();
  for (let index = gaps.length - 1; index > 0; index--) {
    (gaps[index] as number) -= gaps[index - 1] as number;
  }
  return JSON.stringify(gaps);
}

export function decodePostings(encoded: string): Postings {
  const postings = JSON.parse(encoded) as number[];
  const length = postings.length;
  for (let index = 0, posting = 0; index < length; index++) {
    posting += postings[index] as number;
    postings[index] = posting;
  }
  return postings;
}

function isAppendOnly(postings: Postings, edits: PostingEdits): boolean {
  let previous = postings.length > 0 ? (postings.at(-1) as number) : -1;
  const length = edits.length;
  for (let index = 0; index < length; index++) {
    const edit = edits[index] as number;
    if (edit <= previous) {
      return false;
    }
    previous = edit;
  }
  return true;
}

export function applyEdits(postings: Postings, edits: PostingEdits): Postings {
  if (isAppendOnly(postings, edits)) {
    return postings.concat(edits);
  }
  const edited = new Set<number>();
  const added = new Set<number>();
  for (const edit of edits) {
    if (edit < 0) {
      edited.add(encodeRemoval(edit));
      added.delete(encodeRemoval(edit));
    } else {
      edited.add(edit);
      added.add(edit);
    }
  }
  const retained = postings.filter(posting => !edited.has(posting));
  return Array.from(new Uint32Array(retained.concat([...added])).sort());
}

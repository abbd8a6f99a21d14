/** Non-negative integers that identify rows. */
export type Postings = readonly number[];

/** Postings to add, in the order of the edits. A posting that follows REMOVAL_MARKER is removed. */
export type PostingEdits = number[];

export const REMOVAL_MARKER = -1;

/** Appends the same edit to each of `editLists`. */
export function appendEdit(
  editLists: readonly PostingEdits[],
  posting: number,
  isRemoval: boolean,
): void {
  for (let index = 0, length = editLists.length; index < length; index++) {
    const edits = editLists[index] as PostingEdits;
    if (isRemoval) {
      edits.push(REMOVAL_MARKER);
    }
    edits.push(posting);
  }
}

export function applyEdits(postings: Postings, edits: PostingEdits): Postings {
  if (!edits.includes(REMOVAL_MARKER)) {
    return postings.concat(edits);
  }
  const edited = new Set(edits);
  const added = new Set<number>();
  for (let index = 0; index < edits.length; index++) {
    if (edits[index] === REMOVAL_MARKER) {
      added.delete(edits[++index] as number);
    } else {
      added.add(edits[index] as number);
    }
  }
  const retained = postings.filter(posting => !edited.has(posting));
  // Sorting keeps an edited product at its position in lists.
  return Array.from(new Uint32Array(retained.concat([...added])).sort());
}

/** Postings are plain JSON: without a JIT, the native parser beats any denser encoding. */
export function decodePostings(encoded: string | undefined): Postings {
  return encoded ? (JSON.parse(encoded) as Postings) : [];
}

/** Returns `encoded` with `edits` applied, or null when no posting remains. */
export function encodeEditedPostings(
  encoded: string | undefined,
  edits: PostingEdits,
): string | null {
  if (!encoded && edits.length === 1) {
    return `[${edits[0]}]`;
  }
  const postings =
    encoded || edits.includes(REMOVAL_MARKER)
      ? applyEdits(decodePostings(encoded), edits)
      : edits;
  return postings.length > 0 ? JSON.stringify(postings) : null;
}

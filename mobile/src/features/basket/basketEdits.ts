import {mergeBasketLines, type BasketLine} from '@voltagora/domain';
import {findByProductId} from '../../utils/findByProductId';

/** `add` creates or overwrites a line. `update` is dropped when the line no longer exists. */
export type LineEdit =
  ({type: 'add' | 'update'} & BasketLine) | {type: 'remove'; productId: string};

export type BasketEdit = LineEdit | {type: 'merge'; lines: BasketLine[]};

/** An edit that the server has not acknowledged. The `id` of a merge is its idempotency key. */
export type PendingEdit = BasketEdit & {id: string};

/** Returns the lines that the server would hold after applying `edit` to `lines`. */
export function applyEdit(lines: BasketLine[], edit: BasketEdit): BasketLine[] {
  if (edit.type === 'merge') {
    return mergeBasketLines(lines, edit.lines);
  }
  if (edit.type === 'remove') {
    return lines.filter(line => line.productId !== edit.productId);
  }
  const {productId, qty, priceAtAddCents} = edit;
  return edit.type === 'add' && !findByProductId(lines, productId)
    ? [...lines, {productId, qty, priceAtAddCents}]
    : lines.map(line =>
        line.productId === productId ? {...line, qty, priceAtAddCents} : line,
      );
}

export function affectsProduct(edit: BasketEdit, productId: string): boolean {
  return edit.type === 'merge'
    ? findByProductId(edit.lines, productId) !== undefined
    : edit.productId === productId;
}

/** Returns `queue` with `edit`, which replaces the product's latest edit unless that is a merge. */
export function enqueueEdit(
  queue: PendingEdit[],
  edit: LineEdit & {id: string},
): PendingEdit[] {
  const latestEdit = queue.findLast(queued =>
    affectsProduct(queued, edit.productId),
  );
  if (!latestEdit || latestEdit.type === 'merge') {
    return [...queue, edit];
  }
  const replacement: PendingEdit =
    edit.type === 'update' && latestEdit.type === 'add'
      ? {...edit, type: 'add'}
      : edit;
  return queue.map(queued => (queued === latestEdit ? replacement : queued));
}

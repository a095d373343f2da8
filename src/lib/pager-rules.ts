/** A drag of this fraction of a page, or a fling, turns it. */
const TURN_DISTANCE = 0.18;
/** Seconds for which the release velocity is projected forward. */
const PROJECTION_SECONDS = 0.15;
/** A blocked drag approaches this fraction of a page. */
const MAX_RESISTED_DISTANCE = 0.12;

export interface ScrollEdges {
  isAtTop: boolean;
  isAtBottom: boolean;
}

export interface PagerBounds {
  index: number;
  pageCount: number;
  canMoveBack: boolean;
  /** Of the current page's content, when the drag began. */
  scrollEdges: ScrollEdges;
}

/**
 * `scroll` belongs to the page's content, `edge` has no page beyond it, and `blocked` is a move
 * back that the plan does not allow.
 */
export type DragKind = 'turn' | 'scroll' | 'edge' | 'blocked';

/** `distance` is in pages, and positive toward the next page. */
export function getDragKind(distance: number, bounds: PagerBounds): DragKind {
  'worklet';
  const { index, pageCount, canMoveBack, scrollEdges } = bounds;
  if (distance > 0) {
    if (!scrollEdges.isAtBottom) return 'scroll';
    return index < pageCount - 1 ? 'turn' : 'edge';
  }
  if (!scrollEdges.isAtTop) return 'scroll';
  if (index === 0) return 'edge';
  return canMoveBack ? 'turn' : 'blocked';
}

/** Returns how far the pages follow a drag of `distance`. */
export function getDragOffset(distance: number, kind: DragKind): number {
  'worklet';
  if (kind === 'scroll') return 0;
  if (kind === 'turn') return Math.max(-1, Math.min(1, distance));
  return (MAX_RESISTED_DISTANCE * distance) / (Math.abs(distance) + 2 * MAX_RESISTED_DISTANCE);
}

/** Whether a drag released at `velocity`, in pages a second, means to turn the page. */
export function isTurnIntended(distance: number, velocity: number): boolean {
  'worklet';
  return Math.sign(distance) * (distance + velocity * PROJECTION_SECONDS) >= TURN_DISTANCE;
}

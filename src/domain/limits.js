export const MAX_PHOTO_COUNT = 5;

/** How long Undo is offered, and therefore how long a load status change is held back. */
export const UNDO_TIMEOUT_MS = 5000;

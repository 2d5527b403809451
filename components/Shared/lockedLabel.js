/** What a screen reader says in place of the lock icon. */
export const lockedLabel = (label, isLocked) => (isLocked ? `${label}, needs Plus` : label);

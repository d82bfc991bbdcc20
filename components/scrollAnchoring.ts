/**
 * A FlashList's `maintainVisibleContentPosition`. By default, the list scrolls to follow its first
 * visible row when a search, a sort or a drag moves that row.
 */
export const DISABLED_SCROLL_ANCHORING = { disabled: true };

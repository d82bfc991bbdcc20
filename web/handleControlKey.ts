const OPTION_SELECTOR = '[role=radio], [role=tab]';
const CONTROL_SELECTOR = `${OPTION_SELECTOR}, [role=checkbox], [role=switch]`;

const INDEX_OFFSET_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/**
 * A `keydown` listener for the keys that WAI-ARIA specifies and react-native-web ignores: Space presses a
 * radio, tab, checkbox or switch, and the arrow keys move the focus within a group.
 */
export function handleControlKey(event: KeyboardEvent): void {
  const control = event.target;
  if (
    !(control instanceof HTMLElement && control.matches(CONTROL_SELECTOR)) ||
    // With an arrow key, these modifiers are the browser's Back and Forward.
    event.altKey ||
    event.metaKey
  ) {
    return;
  }
  const indexOffset = INDEX_OFFSET_BY_KEY[event.key];
  if (event.key === ' ' && !event.repeat) {
    event.preventDefault();
    control.click();
  } else if (indexOffset && control.matches(OPTION_SELECTOR)) {
    event.preventDefault();
    moveFocus(control, indexOffset);
  }
}

function moveFocus(option: HTMLElement, indexOffset: number): void {
  const options = Array.from(
    option.parentElement!.querySelectorAll<HTMLElement>(OPTION_SELECTOR),
  );
  options.at((options.indexOf(option) + indexOffset) % options.length)?.focus();
}

const CONTROL = 'button, [role=radio], [role=tab], [role=checkbox]';
const ACTING_KEYS = ['Enter', ' ', 'Escape'];
const CHECK_EVERY_MS = 100;
/** Long enough for what a key began, such as saving and opening the next screen. */
const WATCH_FOR_MS = 5000;
const MOST_REMEMBERED = 200;

/** What has had the focus, the latest last. */
let visited: HTMLElement[] = [];
let watch: ReturnType<typeof setTimeout> | undefined;

function isUsable(element: Element): boolean {
  return element.getClientRects().length > 0 && !element.matches(':disabled, [inert] *');
}

/** The nearest control beside one that is still drawn, but was disabled or gave the focus up. */
function besides(lost: HTMLElement | undefined): HTMLElement | undefined {
  const row = [...(lost?.parentElement?.children ?? [])] as HTMLElement[];
  const at = lost ? row.indexOf(lost) : 0;
  return [...row.slice(at + 1), ...row.slice(0, at).reverse()].find(
    (other) => other.matches(CONTROL) && isUsable(other),
  );
}

/** Fields are passed over, since entering one opens a keypad or an editor. */
function heir(): HTMLElement | undefined {
  const layer =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ??
    document.querySelector('[role=main]') ??
    document.body;
  const earlier = visited.findLast(
    (element) => layer.contains(element) && element.matches(CONTROL) && isUsable(element),
  );
  const title = [...layer.querySelectorAll<HTMLElement>('[role=heading]')].find(isUsable);
  if (title) title.tabIndex = -1;
  return besides(visited.at(-1)) ?? earlier ?? title;
}

function watchUntil(deadline: number): void {
  watch = setTimeout(() => {
    const focused = document.activeElement;
    if (!focused || focused === document.body || !isUsable(focused)) heir()?.focus();
    if (Date.now() < deadline) watchUntil(deadline);
  }, CHECK_EVERY_MS);
}

/**
 * When a key hides or removes the focused control, the browser drops the focus. This hands it to
 * a neighbour, else to the last control used on the screen now shown, else to that screen's title.
 */
export function keepFocus(): void {
  document.addEventListener('focusin', ({ target }) => {
    const kept = visited.filter((element) => element.isConnected && element !== target);
    visited = [...kept.slice(-MOST_REMEMBERED), target as HTMLElement];
  });
  document.addEventListener('pointerdown', () => clearTimeout(watch), true);
  document.addEventListener(
    'keydown',
    ({ key }) => {
      clearTimeout(watch);
      if (ACTING_KEYS.includes(key)) watchUntil(Date.now() + WATCH_FOR_MS);
    },
    true,
  );
}

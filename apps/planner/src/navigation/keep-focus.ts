/** A control that had the focus. The browser keeps the range at its spot, whatever is removed around it. */
interface LastFocus {
  control: HTMLElement;
  spot: Range;
}

const LAYERS = '[role=dialog], [role=menu], body';
// The focus goes to a container. A second Enter would press a button, and a field would raise a phone's keyboard.
const PLACES = 'tr, section, [role=tabpanel], [role=dialog], header, main, :has(> [role=grid])';

/** The container at or beside the place of a removed control, or else the one around it. */
function placeAt({ startContainer, startOffset }: Range): HTMLElement | undefined {
  const { childNodes } = startContainer;
  const place = [
    childNodes[startOffset],
    childNodes[startOffset - 1],
    (startContainer as Element).closest(PLACES),
  ].find((node): node is HTMLElement => node instanceof HTMLElement && node.matches(PLACES));
  return place?.querySelector<HTMLElement>(':scope > [role=grid]') ?? place;
}

function restore({ control, spot }: LastFocus): void {
  // A busy button is disabled only for a while, and then gets the focus back.
  if (control.isConnected && control.hasAttribute('data-loading')) return;
  const target = control.isConnected && !control.matches(':disabled') ? control : placeAt(spot);
  if (!target) return;
  if (target.tabIndex < 0) target.setAttribute('tabindex', '-1');
  target.focus({ preventScroll: true });
  if (target.matches(':focus-visible')) target.scrollIntoView({ block: 'nearest' });
}

function touches({ type, target, removedNodes }: MutationRecord, { control }: LastFocus): boolean {
  return (type === 'attributes' ? [target] : [...removedNodes]).some((node) => node.contains(control));
}

/** A browser drops the focus when its control is removed, moved or disabled. From now on it stays where the work was. */
export function keepFocus(): void {
  // One for the page and one for each dialog or menu over it, the latest last.
  const held = new Map<Element, LastFocus>();
  const latest = (): LastFocus | undefined => [...held.values()].at(-1);

  document.addEventListener('focusin', ({ target: control }) => {
    if (!(control instanceof HTMLElement)) return;
    const layer = control.closest(LAYERS) ?? document.body;
    const spot = held.get(layer)?.spot ?? new Range();
    spot.selectNode(control);
    held.delete(layer);
    held.set(layer, { control, spot });
  });

  new MutationObserver((changes) => {
    const last = latest();
    for (const layer of held.keys()) if (!layer.isConnected) held.delete(layer);
    const nearest = latest();
    const dropped = document.activeElement?.matches('body, :disabled');
    if (dropped && last && nearest && changes.some((change) => touches(change, last))) restore(nearest);
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled', 'data-loading'] });
}

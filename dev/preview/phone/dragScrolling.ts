const DRAG_THRESHOLD_PX = 8;

/** A release continues the scroll by the distance that the last velocity covers in this time. */
const MOMENTUM_DURATION_MS = 250;

type Axis = 'left' | 'top';

/** Scrolls a view on a mouse drag, to emulate touch scrolling. */
export function enableDragScrolling(): void {
  document.addEventListener('pointerdown', event => {
    if (event.pointerType === 'mouse' && !isTextField(event.target)) {
      trackDrag(event);
    }
  });
}

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function trackDrag(downEvent: PointerEvent): void {
  const ancestors = downEvent.composedPath().filter(node => node instanceof HTMLElement);
  const tracking = new AbortController();
  const options = { capture: true, signal: tracking.signal };

  function handleMove({ clientX, clientY }: PointerEvent): void {
    const distanceX = Math.abs(clientX - downEvent.clientX);
    const distanceY = Math.abs(clientY - downEvent.clientY);
    if (Math.max(distanceX, distanceY) < DRAG_THRESHOLD_PX) {
      return;
    }
    tracking.abort();
    suppressReleaseClick();
    const axis = distanceX > distanceY ? 'left' : 'top';
    const scrollView = ancestors.find(element => isScrollable(element, axis));
    if (scrollView) {
      scrollWithPointer(scrollView, axis, downEvent);
    }
  }

  document.addEventListener('pointermove', handleMove, options);
  document.addEventListener('pointerup', () => tracking.abort(), options);
}

/** A mouse drag ends with a click, directly after `pointerup`. A touch drag does not. */
function suppressReleaseClick(): void {
  const suppression = new AbortController();
  const options = { capture: true, signal: suppression.signal };
  document.addEventListener('click', event => event.stopPropagation(), options);
  document.addEventListener('pointerup', () => setTimeout(() => suppression.abort()), options);
}

function isScrollable(element: HTMLElement, axis: Axis): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return axis === 'left'
    ? overflowX === 'auto' && element.scrollWidth > element.clientWidth
    : overflowY === 'auto' && element.scrollHeight > element.clientHeight;
}

function scrollWithPointer(scrollView: HTMLElement, axis: Axis, downEvent: PointerEvent): void {
  const coordinate = axis === 'left' ? 'clientX' : 'clientY';
  const dragging = new AbortController();
  const options = { capture: true, signal: dragging.signal };
  let previousEvent = downEvent;
  let velocityPxPerMs = 0;

  function handleMove(event: PointerEvent): void {
    const distancePx = previousEvent[coordinate] - event[coordinate];
    velocityPxPerMs = distancePx / Math.max(1, event.timeStamp - previousEvent.timeStamp);
    previousEvent = event;
    scrollView.scrollBy({ [axis]: distancePx, behavior: 'instant' });
  }

  function handleRelease(): void {
    scrollView.style.scrollSnapType = '';
    scrollView.scrollBy({ [axis]: velocityPxPerMs * MOMENTUM_DURATION_MS, behavior: 'smooth' });
    dragging.abort();
  }

  scrollView.style.scrollSnapType = 'none';
  document.addEventListener('pointermove', handleMove, options);
  document.addEventListener('pointerup', handleRelease, options);
}

const POINTER_IDS = [1001, 1002];
const START_RADIUS = 10;
/** Gesture Handler recognises a pinch once the fingers have spread to this radius, and measures its scale from there. */
const ACTIVATION_RADIUS = 33;
const ZOOM_STEP_COUNT = 8;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

/** Lets a mouse zoom in the preview: turning the wheel over element pinches it with two synthetic fingers. */
export function emulatePinchWithWheel(element: HTMLElement): void {
  // The browser refuses to capture a pointer that it does not know.
  for (const method of ['setPointerCapture', 'releasePointerCapture'] as const) {
    element[method] = pointerId =>
      POINTER_IDS.includes(pointerId) || Element.prototype[method].call(element, pointerId);
  }

  element.addEventListener('wheel', event => {
    function dispatchFingers(type: string, radius: number): void {
      POINTER_IDS.forEach((pointerId, index) => {
        const position = { clientX: event.clientX + (index === 0 ? -radius : radius), clientY: event.clientY };
        element.dispatchEvent(new PointerEvent(type, { ...position, pointerId, pointerType: 'touch', bubbles: true }));
      });
    }

    event.preventDefault();
    dispatchFingers('pointerdown', START_RADIUS);
    for (let radius = START_RADIUS; radius <= ACTIVATION_RADIUS; radius++) {
      dispatchFingers('pointermove', radius);
    }
    const magnification = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    for (let step = 1; step <= ZOOM_STEP_COUNT; step++) {
      dispatchFingers('pointermove', ACTIVATION_RADIUS * magnification ** (step / ZOOM_STEP_COUNT));
    }
    dispatchFingers('pointerup', ACTIVATION_RADIUS * magnification);
  });
}

/** Applies emulatePinchWithWheel to the app's own views that match selector, when the wheel first reaches each. */
export function emulatePinchWithWheelOn(selector: string): void {
  const preparedElements = new WeakSet<HTMLElement>();
  function prepareTarget({ target }: Event): void {
    if (target instanceof HTMLElement && target.matches(selector) && !preparedElements.has(target)) {
      preparedElements.add(target);
      emulatePinchWithWheel(target);
    }
  }
  window.addEventListener('wheel', prepareTarget, { capture: true, passive: false });
}

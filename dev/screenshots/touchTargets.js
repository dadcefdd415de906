const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ["button", "link", "tab", "checkbox", "radio", "switch"];
const CONTROL_SELECTOR = [
  ...["a[href]", "button", "input", "select", "textarea"],
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(", ");

/** Runs in the page. It includes controls that are scrolled out of the viewport. */
function measureControls(selector) {
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .map((control) => ({
      role: control.role ?? control.localName,
      name: control.ariaLabel ?? control.textContent,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }));
}

/** Returns a message for each visible control that is narrower or shorter than MIN_TARGET_SIZE. */
export async function findSmallTouchTargets(page) {
  const controls = await page.evaluate(measureControls, CONTROL_SELECTOR);
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(
      ({ role, name, width, height }) =>
        `${role} "${name}" is ${width} x ${height} points, expected at least ${MIN_TARGET_SIZE} x ${MIN_TARGET_SIZE}`,
    );
}

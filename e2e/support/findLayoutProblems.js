/** Runs in the browser. Returns one message for each unnamed or small control and each element that overflows. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const ROLES = ["button", "link", "checkbox", "radio", "switch", "tab", "menuitem", "slider"];
  const controlSelector = ["input", "textarea", "select", ...ROLES.map((role) => `[role=${role}]`)].join(",");

  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest("[aria-hidden=true]");
  const getName = (element) =>
    element.ariaLabel ||
    element.ariaLabelledByElements?.[0]?.textContent ||
    // Icon glyphs are private-use characters, which name nothing.
    element.textContent.replace(/\p{Co}/gu, "").trim();
  const describeElement = (element) => `${element.role ?? element.localName} "${getName(element).slice(0, 60)}"`;

  function findControlProblems(control) {
    const { offsetWidth: width, offsetHeight: height } = control;
    // The system's switch and calendar have the size that the platform gives them.
    const isSystemControl = control.matches("input[role=switch]") || control.closest("[data-testid=datePicker]");
    const isSmall = Math.min(width, height) < MIN_TARGET_SIZE && !isSystemControl;
    return [
      !getName(control) && `${describeElement(control)} has no accessible name: ${control.outerHTML.slice(0, 160)}`,
      isSmall && `${describeElement(control)} is ${width} x ${height}, under ${MIN_TARGET_SIZE}`,
    ];
  }

  function isInHorizontalScroller(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (["auto", "scroll"].includes(getComputedStyle(parent).overflowX)) return true;
    }
    return false;
  }

  function findOverflowProblem(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > window.innerWidth + 1;
    return (
      isOutside && !isInHorizontalScroller(element) && `${describeElement(element)} overflows the screen horizontally`
    );
  }

  const controls = [...document.querySelectorAll(controlSelector)].filter(isShown);
  const texts = [...document.querySelectorAll("[dir=auto]")].filter(isShown);
  return [...controls.flatMap(findControlProblems), ...[...controls, ...texts].map(findOverflowProblem)].filter(
    Boolean,
  );
}

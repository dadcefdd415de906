import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

const CHECKABLE_ROLES = ["checkbox", "radio", "switch"];
// iOS has no trait or spoken state for other roles, such as "menuitem".
const SPOKEN_ROLES = ["button", "link", "tab", ...CHECKABLE_ROLES];

function isHostElement(node) {
  return typeof node.type === "string";
}

function getHostAncestors(node) {
  const ancestors = [];
  for (let parent = node.parent; parent; parent = parent.parent) {
    ancestors.push(parent);
  }
  return ancestors.filter(isHostElement);
}

function getSpokenText(node) {
  if (typeof node === "string") {
    return node;
  }
  return node.props["aria-hidden"] ? "" : node.children.map(getSpokenText).join(" ").trim();
}

function getLabel({ props }) {
  return props["aria-label"] ?? props.accessibilityLabel;
}

// Every kind of pressable gives its host element an `onClick` handler.
function isControl(node) {
  return isHostElement(node) && (node.type === "TextInput" || Boolean(node.props.onClick));
}

function getControlViolations(control) {
  const { role, accessibilityState, accessibilityValue } = control.props;
  const name = getLabel(control) ?? getSpokenText(control);
  const isNested = getHostAncestors(control).some((ancestor) => ancestor.props.accessible);
  const hasCheckedState = typeof accessibilityState?.checked === "boolean";
  const violations = [
    !role && control.type !== "TextInput" && "has no role",
    role && !SPOKEN_ROLES.includes(role) && `has the role ${role}, which VoiceOver does not speak`,
    !name && "has no name",
    CHECKABLE_ROLES.includes(role) && !hasCheckedState && "has no checked state",
    isNested && "is inside an accessible element, which hides it from VoiceOver",
    accessibilityValue?.text && !getLabel(control) && "has only its value read by TalkBack",
  ];
  return violations.filter(Boolean).map((violation) => `"${name}" ${violation}`);
}

function getReturnKeyViolations(controls) {
  const lastInput = controls.findLast((control) => control.type === "TextInput");
  const hasNextKey = lastInput?.props.enterKeyHint === "next";
  return hasNextKey ? [`"${getLabel(lastInput)}" is the last input but has the Next key`] : [];
}

/** Checks each pressable and text input that a screen reader can reach on the current screen. */
export function auditControls() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => control.props.accessible !== false && !isHiddenFromAccessibility(control),
  );
  const violations = [
    ...controls.flatMap(getControlViolations),
    ...getReturnKeyViolations(controls),
  ];
  return { controlCount: controls.length, violations };
}

/** Returns the strings that are outside a Text element, which only a browser can display. */
export function findStringsOutsideText() {
  const isText = (node) => node.type === "Text";
  const getStrings = (node) => node.children.filter((child) => typeof child === "string");
  return screen.UNSAFE_root.findAll((node) => getStrings(node).length > 0)
    .filter((node) => ![node, ...getHostAncestors(node)].some(isText))
    .flatMap(getStrings);
}

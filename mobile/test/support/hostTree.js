// React Native's renderer enforces or assumes these rules; the test renderer and a browser do not.

const STATE_PROPS = ['aria-busy', 'aria-checked', 'aria-disabled', 'aria-expanded', 'aria-selected'];
const COMMON_PROPS = [...STATE_PROPS, 'aria-hidden', 'aria-label'];

/** The aria props that a host component other than View translates, or that it may drop without loss. */
const ARIA_PROPS_BY_TYPE = {
  Text: [...COMMON_PROPS, 'aria-level'],
  TextInput: COMMON_PROPS,
  Image: COMMON_PROPS,
  // A sheet's title is also its first heading.
  Modal: ['aria-label'],
  // A drawing is no accessibility element to begin with.
  RNSVGSvgView: ['aria-hidden'],
  RNSVGSvgViewAndroid: ['aria-hidden'],
};

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'tab'];
const CONTROL_TYPES = ['RCTSwitch', 'AndroidSwitch', 'TextInput'];

/** One message for each node of a `toJSON()` tree that crashes a phone or is lost to its screen reader. */
export function listTreeViolations(node, ancestors = []) {
  if (!node) return [];
  if (Array.isArray(node)) return node.flatMap((child) => listTreeViolations(child, ancestors));
  if (typeof node === 'string')
    return ancestors.at(-1)?.type === 'Text' ? [] : [`"${node}" is outside a Text.`];

  const { type, props, children } = node;
  // View translates every aria prop, and a phone's screen reader does not name groups.
  const isContainer = type === 'View' || (props.role === 'group' && !props.accessible);
  const violations = Object.keys(props)
    .filter((name) => !isContainer && name.startsWith('aria-') && props[name] !== undefined)
    .filter((name) => !ARIA_PROPS_BY_TYPE[type]?.includes(name))
    .map((name) => `${type} ignores ${name}="${props[name]}".`);

  const isControl = CONTROL_ROLES.includes(props.role) || CONTROL_TYPES.includes(type);
  if (isControl && ancestors.some((ancestor) => ancestor.props.accessible)) {
    violations.push(
      `VoiceOver cannot reach ${type} "${props.accessibilityLabel}" inside an accessible ancestor.`,
    );
  }
  return [...violations, ...listTreeViolations(children, [...ancestors, node])];
}

import { screen } from '@testing-library/react-native';
import stylesheet from '../../../global.css';

function rendersBareText(node) {
  if (typeof node === 'string') return true;
  return typeof node.type !== 'string' && node.children.some(rendersBareText);
}

/** Props that work in a browser, and that a native view ignores or rejects. */
const PROP_CHECKS = {
  'text outside <Text>': ({ type, children }) => type !== 'Text' && children.some(rendersBareText),
  'className that NativeWind did not map': ({ props }) => props.className,
  'aria-modal without accessibilityViewIsModal': ({ props }) =>
    props['aria-modal'] && !props.accessibilityViewIsModal,
  'aria-live without accessibilityLiveRegion': ({ type, props }) =>
    type !== 'View' && props['aria-live'] && !props.accessibilityLiveRegion,
  'role="slider", which is not adjustable on iOS': ({ props }) => props.role === 'slider',
};

function hasNativeStyle(className) {
  const rule = stylesheet.rules[className];
  return rule !== undefined && !rule.warnings;
}

function describeElementProps(element) {
  const { className = '', contentContainerClassName = '' } = element.props;
  // Lucide labels each icon with class names that have no styles.
  if (className.startsWith('lucide')) return [];

  const classProblems = `${className} ${contentContainerClassName}`
    .split(' ')
    .filter((name) => name && !hasNativeStyle(name))
    .map((name) => `class ${name} has no native style`);
  const propProblems = Object.entries(PROP_CHECKS)
    .filter(([, hasProblem]) => typeof element.type === 'string' && hasProblem(element))
    .map(([description]) => `${element.type} has ${description}`);
  return [...classProblems, ...propProblems];
}

/** Describes each rendered class and prop that has no effect on a phone. */
export function listBrowserOnlyProps() {
  return [...new Set(screen.UNSAFE_root.findAll(() => true).flatMap(describeElementProps))];
}

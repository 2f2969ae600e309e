import { getRootNodes, type ViewNode } from './fabric';

function isAccessible({ props }: ViewNode): boolean {
  return (
    !props.accessibilityElementsHidden && props.importantForAccessibility !== 'no-hide-descendants'
  );
}

function listVisibleChildren({ viewName, children }: ViewNode): ViewNode[] {
  return viewName === 'RNSScreenStack' ? children.slice(-1) : children;
}

/** Omits what a screen reader would skip, such as a screen under the current one. */
function listAccessibleNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes
    .filter(isAccessible)
    .flatMap(node => [node, ...listAccessibleNodes(listVisibleChildren(node))]);
}

function listTexts(nodes: ViewNode[]): string[] {
  return listAccessibleNodes(nodes)
    .map(({ props }) => props.accessibilityLabel ?? props.text)
    .filter(text => typeof text === 'string');
}

function getRole({ viewName, props }: ViewNode): unknown {
  return viewName.includes('TextInput') ? 'textbox' : (props.role ?? props.accessibilityRole);
}

function createQueryError(subject: string): Error {
  return new Error(`Found no ${subject} among: ${listTexts(getRootNodes()).join(' | ')}`);
}

export function findControl(role: string, label: string): ViewNode {
  const control = listAccessibleNodes(getRootNodes()).find(
    node => getRole(node) === role && listTexts([node])[0]?.startsWith(label),
  );
  if (!control) {
    throw createQueryError(`${role} with the label "${label}"`);
  }
  return control;
}

export function assertTextIsVisible(expectedText: string): void {
  if (!listTexts(getRootNodes()).some(text => text.includes(expectedText))) {
    throw createQueryError(`text "${expectedText}"`);
  }
}

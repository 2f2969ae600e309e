import { scheduleTask } from './eventLoop';

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const LIST_CELL_SIZE = 120;
const EVENT_PRIORITIES = { discrete: 1, continuous: 2, default: 3, idle: 4 };

/** The event that a native view sends once it is mounted, by view name. */
const MOUNT_EVENTS: Record<string, { name: string; payload: object }> = {
  RNCSafeAreaProvider: {
    name: 'topInsetsChange',
    payload: { insets: SAFE_AREA_INSETS, frame: WINDOW_FRAME },
  },
  RNMapsMapView: { name: 'topMapReady', payload: {} },
};

type Props = Record<string, unknown>;
type MeasureCallback = (...values: number[]) => void;

export interface ViewNode {
  tag: number;
  viewName: string;
  /** React's fiber, which identifies the target of an event. */
  instanceHandle: unknown;
  props: Props;
  children: ViewNode[];
}

let rootNodes: ViewNode[] = [];
let nodesAwaitingLayout: ViewNode[] = [];
let eventPriority = EVENT_PRIORITIES.default;
let handleEvent: (instanceHandle: unknown, eventName: string, payload: object) => void;

export const getRootNodes = (): ViewNode[] => rootNodes;

export function dispatchUserEvent(node: ViewNode, eventName: string, payload: object = {}): void {
  eventPriority = EVENT_PRIORITIES.discrete;
  handleEvent(node.instanceHandle, eventName, { ...payload, target: node.tag });
  eventPriority = EVENT_PRIORITIES.default;
}

/** There is no layout engine: a cell of a FlashList has a fixed size, and any other view fills the window. */
function getFrame({ props }: Partial<ViewNode>): typeof WINDOW_FRAME {
  if (props?.position !== 'absolute' || props.top === undefined || props.bottom !== undefined) {
    return WINDOW_FRAME;
  }
  const width = typeof props.width === 'number' ? props.width : LIST_CELL_SIZE;
  return { ...WINDOW_FRAME, width, height: LIST_CELL_SIZE };
}

function getBounds(node: ViewNode): number[] {
  const { x, y, width, height } = getFrame(node);
  return [x, y, width, height];
}

function dispatchMountEvents(node: ViewNode): void {
  if (node.props.onLayout) {
    handleEvent(node.instanceHandle, 'topLayout', { layout: getFrame(node) });
  }
  const mountEvent = MOUNT_EVENTS[node.viewName];
  if (mountEvent) {
    handleEvent(node.instanceHandle, mountEvent.name, mountEvent.payload);
  }
}

function cloneNode(node: ViewNode, children: ViewNode[], changedProps?: Props): ViewNode {
  const { tag, viewName, instanceHandle } = node;
  const props = changedProps ? { ...node.props, ...changedProps } : node.props;
  return { tag, viewName, instanceHandle, props, children };
}

export const measurementMethods: object = {
  getBoundingClientRect: getBounds,
  measure: (node: ViewNode, onSuccess: MeasureCallback) => onSuccess(...getBounds(node), 0, 0),
  measureInWindow: (node: ViewNode, onSuccess: MeasureCallback) => onSuccess(...getBounds(node)),
  measureLayout: (node: ViewNode, _parent: unknown, _onFail: unknown, onSuccess: MeasureCallback) =>
    onSuccess(...getBounds(node)),
};

const nodesByTag = new Map<number, ViewNode>();

/** Stands in for the native side of React Native's renderer, and keeps the committed tree. */
export const nativeFabricUIManager: object = {
  ...measurementMethods,
  createNode(tag: number, viewName: string, _root: number, props: Props | null, handle: unknown) {
    const node = { tag, viewName, instanceHandle: handle, props: props ?? {}, children: [] };
    nodesByTag.set(tag, node);
    if (node.props.onLayout || viewName in MOUNT_EVENTS) {
      nodesAwaitingLayout.push(node);
    }
    return node;
  },
  cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node, []),
  cloneNodeWithNewProps: (node: ViewNode, props: Props) => cloneNode(node, node.children, props),
  cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => cloneNode(node, [], props),
  appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (nodes: ViewNode[], child: ViewNode) => nodes.push(child),
  completeRoot(_rootTag: number, nodes: ViewNode[]) {
    const newNodes = nodesAwaitingLayout;
    nodesAwaitingLayout = [];
    rootNodes = nodes;
    if (newNodes.length > 0) {
      scheduleTask(() => newNodes.forEach(dispatchMountEvents));
    }
  },
  registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
  findShadowNodeByTag_DEPRECATED: (tag: number) => nodesByTag.get(tag),
  dispatchCommand: () => {},
  sendAccessibilityEvent: () => {},
  setIsJSResponder: () => {},
  setNativeProps: () => {},
  unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
  unstable_ContinuousEventPriority: EVENT_PRIORITIES.continuous,
  unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
  unstable_IdleEventPriority: EVENT_PRIORITIES.idle,
  unstable_getCurrentEventPriority: () => eventPriority,
};

// Import this before `renderApp`: React looks for the DevTools hook once, when its renderer loads.

/** The fields of a React fiber that React DevTools reads to highlight updates. */
interface Fiber {
  type: unknown;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** The name of a component that rendered, after those of its ancestors: `AppRoot/.../AppText`. */
export type RenderPath = string;

const PERFORMED_WORK_FLAG = 1;

let renderPaths: RenderPath[] | null = null;

function getComponentName(type: unknown): string | null {
  if (typeof type === 'function') return type.name || 'Anonymous';
  const isForwardRef = typeof type === 'object' && type !== null && 'render' in type;
  return isForwardRef ? getComponentName(type.render) : null;
}

function collectRenders(parent: Fiber, parentPath: RenderPath, paths: RenderPath[]): void {
  // React reuses the children of a subtree in which nothing rendered, with their earlier flags.
  if (parent.child === parent.alternate?.child) return;
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    const name = getComponentName(fiber.type);
    const path = name === null ? parentPath : `${parentPath}/${name}`;
    if (name !== null && fiber.flags & PERFORMED_WORK_FLAG) paths.push(path);
    collectRenders(fiber, path, paths);
  }
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      if (renderPaths) collectRenders(root.current, '', renderPaths);
    },
  },
});

/** Returns one path for each component render that React commits during `operation`. */
export async function recordRenders(operation: () => Promise<unknown>): Promise<RenderPath[]> {
  const paths: RenderPath[] = [];
  renderPaths = paths;
  try {
    await operation();
  } finally {
    renderPaths = null;
  }
  return paths;
}

// Import this module before React's renderer, which reads the DevTools hook once, when it loads.

/** The fiber flag that React sets on a component whose render function ran. DevTools reads the same flag. */
const PERFORMED_WORK = 1;

let renderCounts: Record<string, number> | null = null;

/** Returns null unless `fiber` is a screen or a part of one, which all receive a route or a model. */
function describeFiber({type, memoizedProps: props}) {
  if (typeof type !== 'function' || !(props.entry || props.flight || props.route)) {
    return null;
  }
  const subject = props.descriptor?.id ?? props.descriptors?.[0].id ?? props.ratingKey ?? props.section;
  return [type.displayName ?? type.name, subject].filter(Boolean).join(' ');
}

function countRenders(fiber) {
  const label = fiber.flags & PERFORMED_WORK ? describeFiber(fiber) : null;
  if (label !== null) {
    renderCounts[label] = (renderCounts[label] ?? 0) + 1;
  }
  // A subtree that React skipped keeps its fibers, with the flags of an earlier commit.
  if (fiber.child === fiber.alternate?.child) {
    return;
  }
  for (let child = fiber.child; child !== null; child = child.sibling) {
    countRenders(child);
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => renderCounts && countRenders(root.current),
};

/** Returns how often each component rendered during `action`, on the visible screen and on the covered ones. */
export async function recordRenders(action: () => Promise<void>) {
  const counts = (renderCounts = {});
  await action();
  renderCounts = null;
  return counts;
}

/**
 * A phone calls `onLayout` when a view moves, and a browser only when it resizes. After a row is
 * inserted, a list would keep stale offsets and mount all its rows. Call this before rendering.
 */
export function reportMovedViews(): void {
  window.ResizeObserver = class MoveObserver extends ResizeObserver {
    private readonly targets = new WeakSet<Node>();
    private readonly siblingObserver = new MutationObserver(mutations => {
      for (const {nextSibling} of mutations) {
        for (let node = nextSibling; node; node = node.nextSibling) {
          this.reportTarget(node);
        }
      }
    });

    override observe(target: Element): void {
      this.targets.add(target);
      this.siblingObserver.observe(target.parentNode ?? target, {childList: true});
      super.observe(target);
    }

    override unobserve(target: Element): void {
      this.targets.delete(target);
      super.unobserve(target);
    }

    override disconnect(): void {
      this.siblingObserver.disconnect();
      super.disconnect();
    }

    /** A new observation always reports once. */
    private reportTarget(node: Node): void {
      if (node instanceof Element && this.targets.has(node)) {
        super.unobserve(node);
        super.observe(node);
      }
    }
  };
}

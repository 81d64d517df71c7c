/**
 * The cheapest known arrival at each node. The arrays are reused, as allocating them costs more
 * than most searches.
 */
export class SearchLabels {
  costs = new Float64Array(0);
  /** The points at which the last move to each node began and ended. */
  departures = new Int32Array(0);
  arrivals = new Int32Array(0);
  /** 1 for a node that has been expanded at its current cost. */
  expandedFlags = new Uint8Array(0);
  private labelledNodes: number[] = [];

  reset(nodeCount: number): void {
    for (const node of this.labelledNodes) {
      this.costs[node] = Infinity;
    }
    this.labelledNodes = [];
    if (this.costs.length < nodeCount) {
      this.costs = new Float64Array(nodeCount).fill(Infinity);
      this.departures = new Int32Array(nodeCount);
      this.arrivals = new Int32Array(nodeCount);
      this.expandedFlags = new Uint8Array(nodeCount);
    }
  }

  setLabel(node: number, cost: number, departure: number, arrival: number): void {
    this.labelledNodes.push(node);
    this.costs[node] = cost;
    this.departures[node] = departure;
    this.arrivals[node] = arrival;
    this.expandedFlags[node] = 0;
  }
}

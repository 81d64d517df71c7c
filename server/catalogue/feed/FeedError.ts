const MAX_LISTED_FAULTS = 100;

export interface FeedFault {
  /** As a spreadsheet numbers it. Undefined for a fault of the whole file. */
  rowNumber?: number;
  cause: string;
}

function formatFaults(faults: FeedFault[]): string {
  const lines = faults
    .slice(0, MAX_LISTED_FAULTS)
    .map(({rowNumber, cause}) => (rowNumber === undefined ? cause : `Row ${rowNumber}: ${cause}`));
  if (faults.length > MAX_LISTED_FAULTS) {
    lines.push(`${faults.length - MAX_LISTED_FAULTS} more faults are not listed.`);
  }
  return lines.join('\n');
}

/** A feed that cannot be imported. The message has one line for each fault. */
export class FeedError extends Error {
  constructor(readonly faults: FeedFault[]) {
    super(formatFaults(faults));
  }
}

/** An invalid row. The reader adds the row number. */
export class RowError extends Error {}

export interface TableLocation {
  fileName: string;
  /** One-based, as a spreadsheet numbers its rows. Absent when the whole file is at fault. */
  rowNumber?: number;
}

/** An invalid source table. The message names the file, the row and the cause. */
export class TableError extends Error {
  constructor({ fileName, rowNumber }: TableLocation, reason: string) {
    const location = rowNumber === undefined ? fileName : `${fileName}, row ${rowNumber}`;
    super(`${location}: ${reason}`);
    this.name = 'TableError';
  }
}

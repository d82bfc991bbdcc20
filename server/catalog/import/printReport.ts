/** Progress and details go to stderr, so that stdout holds only the totals. */
import type { ImportCounts, ImportReport } from './ImportReport';

/** Without a terminal, a line cannot be redrawn, so progress prints at this interval. */
const LOG_INTERVAL_MS = 5000;

export function createProgressPrinter(): (counts: ImportCounts) => void {
  let lastLogTimeMs = performance.now();
  return counts => {
    if (process.stderr.isTTY) {
      clearProgress();
      process.stderr.write(`${formatCounts(counts)}…`);
    } else if (performance.now() - lastLogTimeMs > LOG_INTERVAL_MS) {
      lastLogTimeMs = performance.now();
      console.error(`  ${formatCounts(counts)}…`);
    }
  };
}

export function printReport(name: string, report: ImportReport): void {
  printMessage(
    [`${name}: ${formatCounts(report)}`, ...report.formatNotes()].join('\n  '),
  );
}

export function printMessage(message: string): void {
  clearProgress();
  console.error(message);
}

export function printTotals(reports: ImportCounts[], isJson = false): void {
  const totals: ImportCounts = {
    addedCount: 0,
    mergedCount: 0,
    skippedCount: 0,
  };
  for (const report of reports) {
    totals.addedCount += report.addedCount;
    totals.mergedCount += report.mergedCount;
    totals.skippedCount += report.skippedCount;
  }
  console.log(
    isJson ? JSON.stringify(totals) : `Total: ${formatCounts(totals)}`,
  );
}

function formatCounts(counts: ImportCounts): string {
  return `${counts.addedCount} added, ${counts.mergedCount} merged, ${counts.skippedCount} skipped`;
}

function clearProgress(): void {
  if (process.stderr.isTTY) {
    process.stderr.cursorTo(0);
    process.stderr.clearLine(0);
  }
}

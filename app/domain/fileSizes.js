const UNITS = ['KB', 'MB', 'GB'];

/** Formats 26214400 as "25 MB". It rounds up, so a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes) {
  const unitIndex = Math.max(
    0,
    UNITS.findLastIndex((unit, index) => sizeBytes >= 1024 ** (index + 1)),
  );
  const precision = unitIndex === 0 ? 1 : 10;
  const amount = Math.ceil((sizeBytes * precision) / 1024 ** (unitIndex + 1)) / precision;
  return `${amount}\u00a0${UNITS[unitIndex]}`;
}

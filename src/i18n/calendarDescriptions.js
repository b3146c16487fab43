/** Returns one line for the result of `calculateCalendarTotals`, without the figures that are 0. */
export function describeCalendarTotals(
  { dayCounts, totalMinutes },
  { translateMessage, formatDuration },
) {
  const describeCount = (name) =>
    dayCounts[name] > 0 && translateMessage(`history.${name}Count`, { count: dayCounts[name] });
  return joinDetails([
    describeCount('worked'),
    totalMinutes > 0 && formatDuration(totalMinutes),
    describeCount('absent'),
    describeCount('missing'),
  ]);
}

/** Returns the duration and the quantities of a task or category of `calculateSummary`. */
export function describeWorkTotals(
  { totalMinutes, quantities },
  { formatDuration, formatQuantity },
) {
  return joinDetails([formatDuration(totalMinutes), ...quantities.map(formatQuantity)]);
}

/** Joins those of `details` that are not empty into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

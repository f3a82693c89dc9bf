/**
 * Rows are mounted in bands, each drawn in its own Svg. Android allocates one
 * bitmap per Svg, so no Svg may grow with the project.
 */
export const ROWS_PER_BAND = 6;

const OVERSCAN_BAND_COUNT = 1;

export function getBandIndex(scrollY: number, rowHeight: number): number {
  return Math.floor(Math.max(scrollY, 0) / (rowHeight * ROWS_PER_BAND));
}

/** Returns the indexes of the bands to mount when `topBandIndex` is at the top. */
export function listMountedBands(
  topBandIndex: number,
  rowCount: number,
  viewportRowCount: number,
): number[] {
  const lastIndex = Math.min(
    topBandIndex +
      Math.ceil(viewportRowCount / ROWS_PER_BAND) +
      OVERSCAN_BAND_COUNT,
    Math.ceil(rowCount / ROWS_PER_BAND) - 1,
  );
  const firstIndex = Math.max(
    Math.min(topBandIndex, lastIndex) - OVERSCAN_BAND_COUNT,
    0,
  );
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
}

const COLUMN_COUNT = 3;
const BORDER_FRACTION = 0.036;
const GAP_FRACTION = 0.026;

export interface Point {
  x: number;
  y: number;
}

/** A square, relative to the board's top left corner. */
export interface PlotFrame extends Point {
  size: number;
}

export function getPlotFrame(plotNumber: number, boardSize: number): PlotFrame {
  const border = boardSize * BORDER_FRACTION;
  const gap = boardSize * GAP_FRACTION;
  const size =
    (boardSize - 2 * border - (COLUMN_COUNT - 1) * gap) / COLUMN_COUNT;
  const index = plotNumber - 1;
  return {
    x: border + (index % COLUMN_COUNT) * (size + gap),
    y: border + Math.floor(index / COLUMN_COUNT) * (size + gap),
    size,
  };
}

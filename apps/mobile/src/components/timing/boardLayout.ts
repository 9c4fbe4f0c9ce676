/** Longer lists scroll, and get a search field and a group filter. */
export const MAX_UNSCROLLED_RUNNER_COUNT = 32;

const MIN_TILE_WIDTH = 78;
const MIN_TILE_HEIGHT = 56;
const SCROLLED_TILE_SIZES = {
  phone: { width: 78, height: 68 },
  tablet: { width: 104, height: 108 },
};
const MAX_TILE_WIDTH = 190;
const MAX_TILE_HEIGHT = 150;
const MIN_SPACIOUS_TILE_SIZE = 104;
const PREFERRED_ASPECT_RATIO = 1.05;
/** The height of everything above and below the grid, typical safe areas included. */
const CHROME_HEIGHTS = { phonePortrait: 270, phoneLandscape: 160, tablet: 130 };

export type GridLayout = {
  columnCount: number;
  gap: number;
  /** Rows of an unscrolled grid share the height available, within these bounds. */
  minRowHeight: number;
  maxRowHeight: number;
  /** Whether a tile has room for a status line and a decision clock. */
  isSpacious: boolean;
};

type BoardLayout = { padding: number; sidePanelWidth: number; grid: GridLayout };

type Viewport = { width: number; height: number; fontScale: number; isTablet: boolean };

type Size = { width: number; height: number };

function getTileSize(area: Size, gap: number, runnerCount: number, columnCount: number): Size {
  const rowCount = Math.ceil(Math.max(1, runnerCount) / columnCount);
  return {
    width: (area.width + gap) / columnCount - gap,
    height: Math.min(MAX_TILE_HEIGHT, (area.height + gap) / rowCount - gap),
  };
}

function getMaxColumnCount(area: Size, gap: number, minTileWidth: number): number {
  return Math.max(1, Math.floor((area.width + gap) / (minTileWidth + gap)));
}

/** Chooses the column count that gives the largest tiles with every runner in view. */
function fitGrid(area: Size, gap: number, runnerCount: number, fontScale: number): GridLayout {
  const getScore = (columnCount: number): number => {
    const { width, height } = getTileSize(area, gap, runnerCount, columnCount);
    return width > MAX_TILE_WIDTH * fontScale
      ? 0
      : Math.min(width / PREFERRED_ASPECT_RATIO, height);
  };
  let columnCount = getMaxColumnCount(area, gap, MIN_TILE_WIDTH * fontScale);
  for (let candidate = columnCount - 1; candidate > 1; candidate--) {
    if (getScore(candidate) > getScore(columnCount)) columnCount = candidate;
  }

  const tile = getTileSize(area, gap, runnerCount, columnCount);
  const isSpacious = Math.min(tile.width, tile.height) >= MIN_SPACIOUS_TILE_SIZE * fontScale;
  const minRowHeight = (isSpacious ? MIN_SPACIOUS_TILE_SIZE : MIN_TILE_HEIGHT) * fontScale;
  const maxRowHeight = Math.max(minRowHeight, Math.min(MAX_TILE_HEIGHT, tile.width * 1.25));
  return { columnCount, gap, minRowHeight, maxRowHeight, isSpacious };
}

/** Depends on nothing that changes during a session, so tiles never move or resize. */
export function getBoardLayout(viewport: Viewport, runnerCount: number): BoardLayout {
  const { width, height, isTablet } = viewport;
  const fontScale = Math.max(1, viewport.fontScale);
  const padding = isTablet ? 16 : 10;
  const gap = isTablet ? 8 : 6;
  const panelWidth = (width > height ? 356 : 316) * Math.min(fontScale, 1.3);
  const sidePanelWidth = isTablet ? Math.round(panelWidth) : 0;
  const phoneChromeHeight = CHROME_HEIGHTS[width > height ? "phoneLandscape" : "phonePortrait"];
  const area = {
    width: width - sidePanelWidth - padding * (isTablet ? 3 : 2),
    height: height - (isTablet ? CHROME_HEIGHTS.tablet : phoneChromeHeight),
  };
  if (runnerCount <= MAX_UNSCROLLED_RUNNER_COUNT) {
    return { padding, sidePanelWidth, grid: fitGrid(area, gap, runnerCount, fontScale) };
  }

  const tile = SCROLLED_TILE_SIZES[isTablet ? "tablet" : "phone"];
  const rowHeight = Math.round(tile.height * fontScale);
  const columnCount = getMaxColumnCount(area, gap, tile.width * fontScale);
  return {
    padding,
    sidePanelWidth,
    grid: {
      columnCount,
      gap,
      minRowHeight: rowHeight,
      maxRowHeight: rowHeight,
      isSpacious: isTablet,
    },
  };
}

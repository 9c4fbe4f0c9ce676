import { getBoardLayout } from "./boardLayout";

const phone = { width: 390, height: 844, fontScale: 1, isTablet: false };
const tablet = { width: 1180, height: 820, fontScale: 1, isTablet: true };

describe("getBoardLayout", () => {
  it.each([
    ["a phone", phone, 4],
    ["a small phone", { ...phone, width: 360, height: 740 }, 4],
    ["a phone in landscape", { ...phone, width: 844, height: 390 }, 9],
    ["a phone at 200% text", { ...phone, fontScale: 2 }, 2],
    ["a tablet in landscape", tablet, 6],
    ["a tablet in portrait", { ...tablet, width: 820, height: 1180 }, 4],
  ])("chooses the column count for 32 runners on %s", (_name, viewport, columnCount) => {
    expect(getBoardLayout(viewport, 32).grid.columnCount).toBe(columnCount);
  });

  it("uses larger tiles for a small group on a phone", () => {
    expect(getBoardLayout(phone, 12).grid).toMatchObject({ columnCount: 3, isSpacious: true });
  });
});

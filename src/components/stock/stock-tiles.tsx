export function StockTiles(): null {
  return null;
}

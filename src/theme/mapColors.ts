/** scripts/buildMapTiles.ts paints the tiles with these colours. */
export const MAP_COLORS = {
  light: { water: '#CFE6EE', land: '#F2F6EB', coast: '#B3D0D2', border: '#CDD8C6' },
  dark: { water: '#0F1D23', land: '#26332C', coast: '#35493F', border: '#3F5147' },
} as const;

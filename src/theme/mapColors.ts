/** scripts/buildMapTiles.ts paints the tiles with these colours. */
export const MAP_COLORS = {
  light: { water: '#C9E2EC', land: '#F2F5EB', border: '#CDD8C6', label: '#3E4D46' },
  dark: { water: '#0F1D23', land: '#26332C', border: '#3F5147', label: '#C3D0C9' },
} as const;

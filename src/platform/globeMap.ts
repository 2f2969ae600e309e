export interface GlobeMapProps {
  colorScheme: 'light' | 'dark';
}

/** The props of one SVG path. It has no fill by default. */
export interface ArtworkLayer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** A drawing in the style of an enamel pin. Its layers stay within 38 units of the origin. */
export interface EnamelArtwork {
  background: readonly [lightColor: string, darkColor: string];
  layers: ArtworkLayer[];
}

/** A drawing in a 160 × 120 view box. */
export interface LayeredArtwork {
  background: [topColor: string, bottomColor: string];
  layers: ArtworkLayer[];
}

/** The props of one SVG path. By default it has a gold outline and no fill. */
export interface EnamelLayer {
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
  layers: EnamelLayer[];
}

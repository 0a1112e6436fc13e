/** Metro resolves an imported image to its asset id. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

/** Metro resolves an imported asset to its registry id. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

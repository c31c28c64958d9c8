// Metro resolves an imported asset to its numeric id.

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}

declare module '*.txt' {
  const assetId: number;
  export default assetId;
}

declare module '*.bin' {
  /** What `Asset.fromModule` takes: an asset number on a phone, a URL in a browser. */
  const assetModule: number | string;
  export default assetModule;
}

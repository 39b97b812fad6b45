// The file types that createMetroConfig.js adds as assets.

declare module '*.wasm' {
  const asset: number | string;
  export default asset;
}

declare module '*.woff2' {
  const asset: number | string;
  export default asset;
}

/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.html' {
  const assetId: number;
  export default assetId;
}

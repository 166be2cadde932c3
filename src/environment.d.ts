/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.tiles' {
  const assetId: number;
  export default assetId;
}

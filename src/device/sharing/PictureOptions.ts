export interface PictureOptions {
  /** Without an extension. */
  fileName: string;
  /** In pixels. */
  size: { width: number; height: number };
}

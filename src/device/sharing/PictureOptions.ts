/** In pixels. */
export interface PictureSize {
  width: number;
  height: number;
}

export interface PictureOptions {
  /** Without an extension. */
  fileName: string;
  size: PictureSize;
}

export type ImageSource =
  /** A `FileDevice` path. */
  {path: string} | {url: string; headers: Record<string, string>; cacheKey: string};

/** The view fills its parent. */
export interface ImageViewProps {
  source: ImageSource;
  label: string;
  fit: 'cover' | 'contain';
  onError?: () => void;
}

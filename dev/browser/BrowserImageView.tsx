import {type CSSProperties, type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useDevices} from '../../src/device/devices';
import type {FileDevice} from '../../src/device/files';
import type {ImageSource, ImageViewProps} from '../../src/device/imageView';
import {readFileUrl} from './readFileUrl';

/** Stands for the phone's disk cache. */
const cachedImages = new Map<string, Blob>();

async function loadImageUrl(files: FileDevice, source: ImageSource): Promise<string> {
  if ('path' in source) {
    return readFileUrl(files, source.path);
  }
  let image = cachedImages.get(source.cacheKey);
  if (!image) {
    const response = await fetch(source.url, {headers: source.headers});
    if (!response.ok) {
      throw new Error(`Image request returned status ${response.status}`);
    }
    image = await response.blob();
    cachedImages.set(source.cacheKey, image);
  }
  return URL.createObjectURL(image);
}

export async function clearImageCache(): Promise<void> {
  cachedImages.clear();
}

export function BrowserImageView({
  source,
  label,
  fit,
  onError,
}: ImageViewProps): ReactElement | null {
  const {files} = useDevices();
  const [url, setUrl] = useState<string>();
  const loadSource = useEffectEvent(() =>
    loadImageUrl(files, source).then(setUrl, () => onError?.()),
  );
  const sourceKey = JSON.stringify(source);
  useEffect(() => {
    void loadSource();
  }, [sourceKey]);

  const style: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
  };
  return url ? (
    <img
      src={url}
      alt={label}
      style={style}
      onLoad={() => URL.revokeObjectURL(url)}
      onError={onError}
    />
  ) : null;
}

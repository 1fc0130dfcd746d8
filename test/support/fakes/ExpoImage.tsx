import { Image, type ImageProps } from 'react-native';

/** Keeps the props, so that a test can read `source` and fire `load` or `error`. */
export function ExpoImage(props: ImageProps) {
  const source = typeof props.source === 'string' ? { uri: props.source } : props.source;
  return <Image {...props} source={source} />;
}

ExpoImage.prefetch = async () => true;
ExpoImage.clearDiskCache = async () => true;
ExpoImage.clearMemoryCache = async () => true;

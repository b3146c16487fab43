import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Decodes `uri` at no more than the size in `style`. Transparent areas are white, as in a PDF. */
export function ViewerImage({ uri, label, style, onError, ...imageProps }) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      draggable={false}
      // iOS otherwise decodes the whole image before it reduces it.
      enforceEarlyResizing
      // A cached copy would outlive a deleted attachment.
      cachePolicy="none"
      onError={(event) => onError(event.error)}
      style={[styles.image, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: 'white' },
});

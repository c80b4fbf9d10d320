import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Offers a file to other apps. `name` has no extension. */
export const shareFile = ({ type, base64, extension }, name) =>
  Share.open({
    url: `data:${type};base64,${base64}`,
    type,
    // Android adds the extension itself.
    filename: Platform.OS === 'android' ? name : `${name}.${extension}`,
    useInternalStorage: true,
    failOnCancel: false,
  });

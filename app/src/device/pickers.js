// Each picker gives `{name, size, part}`, where `part` goes into a FormData, or null if cancelled.
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

// A provider of files may give neither name nor type, and React Native cannot send a part without them.
function picked({ uri, name, type, size }) {
  const part = { uri, name: name ?? 'file', type: type ?? 'application/octet-stream' };
  return { name: part.name, size, part };
}

export async function pickDocument() {
  try {
    const [file] = await pick({ type: [types.pdf, types.images] });
    return picked(file);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export async function pickImage() {
  // "compatible" turns HEIC into JPEG.
  const result = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: 0.9,
  });
  if (result.didCancel) return null;
  if (result.errorCode) throw new Error(result.errorCode);
  const [{ uri, fileName: name, type, fileSize: size }] = result.assets;
  return picked({ uri, name, type, size });
}

import { NativeModules, Platform } from 'react-native';
import { pickDocument, pickImage } from './pickers';
import { shareFile } from './share';

const { ImagePicker, RNDocumentPicker, RNShare } = NativeModules;
const uri = 'content://files/7';
const rejection = code => Object.assign(new Error(code), { code });
const answerImage = reply =>
  ImagePicker.launchImageLibrary.mockImplementation((options, done) => done(reply));

test('a document comes as a part for FormData', async () => {
  const type = 'application/pdf';
  RNDocumentPicker.pick.mockResolvedValue([{ uri, name: 'ترخيص.pdf', type, nativeType: type, size: 9 }]);
  const part = { uri, name: 'ترخيص.pdf', type };
  expect(await pickDocument()).toEqual({ name: part.name, size: 9, part });
});

test('a document with no name or type can still be sent', async () => {
  RNDocumentPicker.pick.mockResolvedValue([{ uri, name: null, type: null, nativeType: null, size: null }]);
  expect((await pickDocument()).part).toEqual({ uri, name: 'file', type: 'application/octet-stream' });
});

test('cancelling a document gives null, and a failure throws', async () => {
  RNDocumentPicker.pick.mockRejectedValue(rejection('OPERATION_CANCELED'));
  expect(await pickDocument()).toBeNull();
  RNDocumentPicker.pick.mockRejectedValue(rejection('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test('a photo is asked for as JPEG', async () => {
  answerImage({ assets: [{ uri, fileName: 'a.jpg', type: 'image/jpeg', fileSize: 9 }] });
  const part = { uri, name: 'a.jpg', type: 'image/jpeg' };
  expect(await pickImage()).toEqual({ name: 'a.jpg', size: 9, part });
  expect(ImagePicker.launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
});

test('cancelling a photo gives null, and a denial throws', async () => {
  answerImage({ didCancel: true });
  expect(await pickImage()).toBeNull();
  answerImage({ errorCode: 'permission' });
  await expect(pickImage()).rejects.toThrow('permission');
});

test('a shared file gets one extension, and closing the sheet is no failure', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  const reply = await shareFile({ type: 'application/pdf', extension: 'pdf', base64: 'JVBER' }, 'RX-1');
  expect(reply.dismissedAction).toBe(true);

  const [sent] = RNShare.open.mock.lastCall;
  expect([sent.url, sent.urls].flat()).toContain('data:application/pdf;base64,JVBER');
  expect([sent.filename, sent.filenames].flat()).toContain(Platform.OS === 'ios' ? 'RX-1.pdf' : 'RX-1');
  expect(sent.useInternalStorage).toBe(true);
});

import { FILE_TYPES } from '#rules/files.js';

const pickFile = types =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: types.join(',') });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, part: file });
    };
    input.click();
  });

export const pickDocument = () => pickFile(FILE_TYPES);

export const pickImage = () => pickFile(FILE_TYPES.filter(type => type.startsWith('image/')));

import { useQuery } from '@tanstack/react-query';
import { generalRefusals } from '#rules/general-refusals.js';
import { fileRefusals } from '#rules/files.js';
import { MINUTE } from '#rules/time.js';
import { api } from '../client';
import { failureFrom } from '../failure';
import { keyOf } from '../queries';

// A phone's Blob may have no type, so a file is known by how it starts, in base64.
const KINDS = [
  { start: 'JVBER', type: 'application/pdf', extension: 'pdf' },
  { start: '/9j/', type: 'image/jpeg', extension: 'jpg' },
  { start: 'iVBOR', type: 'image/png', extension: 'png' },
  { start: 'UklGR', type: 'image/webp', extension: 'webp' },
];

const toBase64 = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

async function fetchFile(path) {
  // A refusal arrives as a Blob too, so its words are not at hand.
  const blob = await api.get(path, undefined, { responseType: 'blob', timeout: MINUTE }).catch(failure => {
    throw failure.status === 404 ? failureFrom(generalRefusals.not_found()) : failure;
  });
  const base64 = await toBase64(blob);
  const kind = KINDS.find(({ start }) => base64.startsWith(start));
  if (!kind) throw failureFrom(fileRefusals.file_type_unsupported());
  return { type: kind.type, extension: kind.extension, base64 };
}

/** `data` is `{type, extension, base64}`, held only while it is on screen. */
export const useStoredFile = path =>
  useQuery({ queryKey: keyOf(path), queryFn: () => fetchFile(path), staleTime: Infinity, gcTime: 0 });

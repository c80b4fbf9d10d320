/** A browser downloads the file instead. */
export function shareFile({ type, base64, extension }, name) {
  const link = document.createElement('a');
  Object.assign(link, { href: `data:${type};base64,${base64}`, download: `${name}.${extension}` });
  link.click();
}

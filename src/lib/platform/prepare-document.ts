import { decodeHeic } from './heic';
import { encodePhoto, preparePhoto, retake, UNREADABLE, type Shot } from './prepare-photo';

/** A file's first bytes say what it is. Its name and its stated type often do not. */
const SIGNATURE_BYTES = 12;
const PDF = /^%PDF-/;
const HEIC = /ftyp(hei[cxms]|hev[cx]|mif1|msf1)$/;

const IS_A_PDF =
  'That is a PDF. Open it, take a screenshot of the page, and choose the screenshot.';
const NO_DECODER = 'Opening a HEIC photo needs a connection. Choose it again when you have one.';

async function prepare(file: Blob): Promise<Shot> {
  const signature = await file.slice(0, SIGNATURE_BYTES).text();
  if (PDF.test(signature)) return retake(IS_A_PDF);
  // Safari reads HEIC by itself.
  const shot = await preparePhoto(file, 'document');
  if (shot !== UNREADABLE || !HEIC.test(signature)) return shot;

  const bitmap = await decodeHeic(file);
  if (!bitmap) return retake(NO_DECODER);
  return encodePhoto(bitmap, bitmap, 'document').finally(() => bitmap.close());
}

/** Turns a file that the rider chose into a JPEG, or says why it cannot. */
export function prepareDocument(file: Blob): Promise<Shot> {
  return prepare(file).catch(() => UNREADABLE);
}

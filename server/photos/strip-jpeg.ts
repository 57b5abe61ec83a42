const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const APP0 = 0xe0;
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
/** How a sequential scan's header ends: coefficients 0 to 63, all of their bits. */
const WHOLE_SPECTRUM = Buffer.from([0, 63, 0]);

/** The application segments that say how to read the colours, by marker. */
const COLOUR_SEGMENTS: Record<number, { label: string; maxBytes: number }> = {
  // Any longer, and it holds a thumbnail.
  [APP0]: { label: 'JFIF\0', maxBytes: 18 },
  [APP0 + 2]: { label: 'ICC_PROFILE\0', maxBytes: Infinity },
  [APP0 + 14]: { label: 'Adobe', maxBytes: 16 },
};

/** A camera writes a few dozen. This bounds the work on a file made of nothing but segments. */
const MAX_SEGMENTS = 1000;
/** Encoders write about ten. A decoder goes over the whole picture for each, however short it is. */
const MAX_SCANS = 50;

function isPartOfPicture(marker: number, segment: Buffer): boolean {
  if (marker < APP0 || marker > COMMENT) return true;
  const kept = COLOUR_SEGMENTS[marker];
  if (!kept || segment.length > kept.maxBytes) return false;
  return segment.toString('latin1', 4, 4 + kept.label.length) === kept.label;
}

/** Inside a scan, FF is followed by 00 or a restart marker. Anything else ends the scan. */
function endOfScan(jpeg: Buffer, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at !== -1; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/** Some Samsung phones end the header with zeros. Decoders ignore those bytes, but ours warns. */
function withWholeSpectrum(scan: Buffer): Buffer[] {
  const at = 2 + scan.readUInt16BE(2) - WHOLE_SPECTRUM.length;
  if (at < 4) return [scan];
  return [scan.subarray(0, at), WHOLE_SPECTRUM, scan.subarray(at + WHOLE_SPECTRUM.length)];
}

/**
 * The picture's own segments, without EXIF, XMP, IPTC, comments, thumbnails or whatever follows its
 * end, where phones put further images and video. Null unless it is a whole JPEG.
 */
export function pictureSegments(jpeg: Buffer): Buffer[] | null {
  if (jpeg.length < 4 || jpeg.readUInt16BE(0) !== START_OF_IMAGE) return null;
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  let scans = 0;
  let isSequential = false;
  for (let count = 0; count < MAX_SEGMENTS && jpeg[at] === 0xff; count += 1) {
    while (jpeg[at + 1] === 0xff) at += 1;
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return [...kept, jpeg.subarray(at, at + 2)];
    if (at + 4 > jpeg.length) return null;
    let end = at + 2 + jpeg.readUInt16BE(at + 2);
    if (marker === START_OF_SCAN) {
      if (end < at + 4 || (scans += 1) > MAX_SCANS) return null;
      end = endOfScan(jpeg, end);
    }
    const segment = jpeg.subarray(at, end);
    isSequential ||= SEQUENTIAL_FRAMES.includes(marker);
    if (marker === START_OF_SCAN && isSequential) kept.push(...withWholeSpectrum(segment));
    else if (isPartOfPicture(marker, segment)) kept.push(segment);
    at = end;
  }
  return null;
}

/** Overwrites `jpeg`, since a copy of each photo would keep the garbage collector busy. */
export function stripTo(segments: Buffer[], jpeg: Buffer): Buffer {
  let length = 0;
  for (const segment of segments) length += segment.copy(jpeg, length);
  return jpeg.subarray(0, length);
}

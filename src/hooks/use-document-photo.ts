import { useState } from 'react';
import { takeNativePhoto, type Shot } from '../lib/platform/camera';
import { isNative } from '../lib/platform/host';
import { preparePhoto, UNREADABLE } from '../lib/platform/prepare-photo';

export interface DocumentPhoto {
  preparing: boolean;
  problem: string | null;
  choose: (file: Blob) => void;
  /** Null on the web, where the file chooser offers the camera itself. */
  take: (() => void) | null;
}

function problemWith(shot: Shot): string | null {
  if (shot === UNREADABLE) return 'That could not be read as a picture. Use a JPEG or a PNG.';
  if (shot.kind === 'retake') return shot.reason;
  if (shot.kind === 'denied') return 'Allow the camera in your phone’s settings, or choose a file.';
  return shot.kind === 'no_camera' ? 'No camera was found. Choose a file instead.' : null;
}

export function useDocumentPhoto(onPhoto: (jpeg: Blob) => void): DocumentPhoto {
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function accept(pending: Promise<Shot>): Promise<void> {
    setPreparing(true);
    const shot = await pending;
    setPreparing(false);
    setProblem(problemWith(shot));
    if (shot.kind === 'photo') onPhoto(shot.jpeg);
  }

  return {
    preparing,
    problem,
    choose: (file) => void accept(preparePhoto(file, 'document')),
    take: isNative ? () => void accept(takeNativePhoto('document')) : null,
  };
}

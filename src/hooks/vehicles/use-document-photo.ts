import { useRef, useState } from 'react';
import { takeNativePhoto } from '../../lib/platform/camera';
import { isNative } from '../../lib/platform/host';
import { prepareDocument } from '../../lib/platform/prepare-document';
import { UNREADABLE, type Shot } from '../../lib/platform/prepare-photo';

export interface DocumentPhoto {
  preparing: boolean;
  problem: string | null;
  choose: (file: Blob) => void;
  /** Null on the web, where the file chooser offers the camera itself. */
  take: (() => void) | null;
  /** Gives up on the photo that was refused, so that the one before it can be sent. */
  dismissProblem: () => void;
  /** Resolves once no photo is being prepared: to false while the last one chosen stands refused. */
  ready: () => Promise<boolean>;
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
  /** The photo chosen last. An earlier, larger one may be prepared after it, and is dropped. */
  const latest = useRef<Promise<boolean>>(null);

  function accept(pending: Promise<Shot>): void {
    setPreparing(true);
    setProblem(null);
    const accepted: Promise<boolean> = pending.then((shot) => {
      if (latest.current !== accepted) return latest.current ?? true;
      latest.current = null;
      setPreparing(false);
      setProblem(problemWith(shot));
      if (shot.kind === 'photo') onPhoto(shot.jpeg);
      return shot.kind === 'photo';
    });
    latest.current = accepted;
  }

  return {
    preparing,
    problem,
    choose: (file) => accept(prepareDocument(file)),
    take: isNative ? () => accept(takeNativePhoto('document')) : null,
    dismissProblem: () => setProblem(null),
    ready: async () => latest.current ?? problem === null,
  };
}

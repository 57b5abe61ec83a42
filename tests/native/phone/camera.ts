import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type { Files } from './files';
import { Rejection, type FakePlugin, type Os } from './plugin';

/** What the rider, or the phone, does with the camera once it is open. */
export type Outcome = Buffer | 'cancel' | 'stay open' | 'no camera';

/** The app redraws each photo, so two must differ in their pixels for the server to take both. */
export function scene(width = 1600, height = 1200) {
  return sharp(randomBytes(4 * 3 * 3), { raw: { width: 4, height: 3, channels: 3 } })
    .resize(width, height, { kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

export class Camera {
  permission: 'granted' | 'denied' | 'prompt' | 'prompt-with-rationale' = 'granted';
  allowsWhenAsked = true;
  /** The next shots. When there are none left, each is an ordinary photo. */
  readonly outcomes: Outcome[] = [];
  private taken = 0;

  constructor(
    private readonly os: Os,
    private readonly files: Files,
    private readonly origin: string,
  ) {}

  private ask() {
    if (this.permission === 'granted' || this.permission === 'denied') return;
    // Android asks twice before it stops asking, and iOS once.
    const asksAgain = this.os === 'android' && this.permission === 'prompt';
    if (this.allowsWhenAsked) this.permission = 'granted';
    else this.permission = asksAgain ? 'prompt-with-rationale' : 'denied';
  }

  private async takePhoto({ saveToGallery = false }) {
    this.ask();
    if (this.permission !== 'granted') throw new Rejection('Access denied.', 'OS-PLUG-CAMR-0003');
    const outcome = this.outcomes.shift() ?? (await scene());
    if (outcome === 'no camera') throw new Rejection('No camera available.', 'OS-PLUG-CAMR-0007');
    if (outcome === 'cancel') throw new Rejection('Cancelled.', 'OS-PLUG-CAMR-0006');

    const path = `${this.files.photoFolder}PIC_${++this.taken}.jpg`;
    // Android's camera is another app, which writes its file whether or not this one survives.
    this.files.byPath.set(path, outcome === 'stay open' ? await scene() : outcome);
    if (outcome === 'stay open') return new Promise(() => undefined);
    return {
      type: 0,
      uri: this.os === 'ios' ? `file://${path}` : path,
      webPath: `${this.origin}/_capacitor_file_${path}`,
      saved: saveToGallery,
    };
  }

  readonly plugin: FakePlugin = {
    checkPermissions: () => ({ camera: this.permission, photos: 'prompt' }),
    takePhoto: (options) => this.takePhoto(options),
  };
}

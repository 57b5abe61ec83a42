import { Rejection, type FakePlugin, type Os } from './plugin';

type Place = { directory?: string; path: string };

/** The app's container, and @capacitor/filesystem over it. */
export class Files {
  readonly byPath = new Map<string, Buffer>();
  /** What an attempt to read a file's details does when the disk is having trouble. */
  isFailing = false;

  constructor(private readonly os: Os) {}

  /** Where the camera plugin writes. */
  get photoFolder() {
    return this.pathOf({ directory: this.os === 'ios' ? 'TEMPORARY' : 'CACHE', path: '' });
  }

  get photos() {
    return [...this.byPath.keys()].filter((path) => path.startsWith(this.photoFolder));
  }

  private pathOf({ directory, path }: Place) {
    return directory ? `/app/${directory.toLowerCase()}/${path}` : path.replace('file://', '');
  }

  private existing(method: string, place: Place) {
    const path = this.pathOf(place);
    if (this.byPath.has(path)) return path;
    throw new Rejection(`'${method}' failed because file does not exist.`, 'OS-PLUG-FILE-0008');
  }

  readonly plugin: FakePlugin = {
    stat: (place) => {
      if (this.isFailing) throw new Rejection(`'stat' failed`, 'OS-PLUG-FILE-0013');
      return { type: 'file', uri: `file://${this.existing('stat', place)}` };
    },
    writeFile: (place) => {
      this.byPath.set(this.pathOf(place), Buffer.from(place.data));
      return { uri: `file://${this.pathOf(place)}` };
    },
    appendFile: (place) => {
      const path = this.existing('appendFile', place);
      this.byPath.set(path, Buffer.concat([this.byPath.get(path)!, Buffer.from(place.data)]));
    },
    deleteFile: (place) => void this.byPath.delete(this.existing('deleteFile', place)),
    rmdir: (place) => {
      for (const path of this.byPath.keys()) {
        if (path.startsWith(`${this.pathOf(place)}/`)) this.byPath.delete(path);
      }
    },
    readdir: (place) => {
      const folder = this.pathOf(place);
      const paths = [...this.byPath.keys()].filter((path) => path.startsWith(folder));
      return { files: paths.map((path) => ({ name: path.slice(folder.length), type: 'file' })) };
    },
  };
}

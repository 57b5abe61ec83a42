import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Os } from './plugin';

const SOURCES = {
  android: {
    project: 'android/capacitor.settings.gradle',
    link: /(node_modules\/.+?)\/android'/g,
    folder: 'android/src/main',
    name: /@CapacitorPlugin\(\s*name = "(\w+)"/,
    method: /@PluginMethod\b.*?(?:void|fun) (\w+)\(/gs,
  },
  ios: {
    project: 'ios/App/CapApp-SPM/Package.swift',
    link: /(node_modules\/.+?)"/g,
    folder: 'ios',
    name: /let jsName = "(\w+)"|CAP_PLUGIN\(\w+, "(\w+)"/,
    method: /CAPPluginMethod\(name: "(\w+)"|#selector\((\w+)\)|CAP_PLUGIN_METHOD\((\w+)/g,
  },
};

const captured = (match: RegExpMatchArray) => match.slice(1).find(Boolean)!;

/** The folder of each plugin that a system's project links. */
export function linkedPlugins(os: Os) {
  const { project, link } = SOURCES[os];
  return [...readFileSync(project, 'utf8').matchAll(link)].map(captured);
}

/**
 * The table that a phone gives the WebView, read from the native source of each plugin that its
 * project links. A method that a platform lacks is therefore missing here too.
 */
export function pluginHeaders(os: Os) {
  const { folder, name, method } = SOURCES[os];
  return linkedPlugins(os).map((root) => {
    const source = readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(java|kt|swift|m)$/.test(file))
      .map((file) => readFileSync(join(root, folder, file), 'utf8'))
      .join('\n');
    const own = [...source.matchAll(method)].map(captured);
    const promised = [...own, 'checkPermissions', 'requestPermissions', 'removeAllListeners'];
    return {
      name: captured(name.exec(source)!),
      methods: [
        ...promised.map((each) => ({ name: each, rtype: 'promise' })),
        { name: 'addListener' },
        { name: 'removeListener' },
      ],
    };
  });
}

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Os } from './plugin';

const SOURCES = {
  android: {
    folder: 'android/src/main',
    name: /@CapacitorPlugin\(\s*name = "(\w+)"/,
    method: /@PluginMethod\b.*?(?:void|fun) (\w+)\(/gs,
  },
  ios: {
    folder: 'ios',
    name: /let jsName = "(\w+)"|CAP_PLUGIN\(\w+, "(\w+)"/,
    method: /CAPPluginMethod\(name: "(\w+)"|#selector\((\w+)\)|CAP_PLUGIN_METHOD\((\w+)/g,
  },
};

const captured = (match: RegExpMatchArray) => match.slice(1).find(Boolean)!;

/**
 * The table that a phone gives the WebView, read from the native source of each plugin that the
 * projects link. A method that a platform lacks is therefore missing here too.
 */
export function pluginHeaders(os: Os) {
  const { folder, name, method } = SOURCES[os];
  const linked = readFileSync('ios/App/CapApp-SPM/Package.swift', 'utf8');
  return [...linked.matchAll(/(node_modules\/.+?)"/g)].map(([, root]) => {
    const source = readdirSync(join(root!, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(java|kt|swift|m)$/.test(file))
      .map((file) => readFileSync(join(root!, folder, file), 'utf8'))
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

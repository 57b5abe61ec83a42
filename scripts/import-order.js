import { dirname, relative, resolve, sep } from 'node:path';

/** What a path belongs to directly under server/: a folder, or a file without its extension. */
function partOf(cwd, path) {
  const [root, part] = relative(cwd, path).split(sep);
  return root === 'server' ? part?.replace(/\.ts$/, '') : undefined;
}

/**
 * An ESLint rule. It is given the parts of server/, lowest first, and each may import only those
 * before it. It compares paths and opens no file, so it costs next to nothing.
 */
export const importOrder = {
  meta: {
    schema: [{ type: 'array', items: { type: 'string' }, uniqueItems: true }],
    messages: {
      unlisted: 'Give server/{{part}} a place in SERVER_ORDER, in eslint.config.js.',
      upward:
        'server/{{part}} may not import server/{{imported}}, which is above it in SERVER_ORDER.',
    },
  },
  create(context) {
    const [order] = context.options;
    const part = partOf(context.cwd, context.filename);
    if (!order.includes(part)) {
      return { Program: (node) => context.report({ node, messageId: 'unlisted', data: { part } }) };
    }
    return {
      '[source.value=/^\\./]'({ source, importKind }) {
        // The context names the interfaces that it holds, wherever they are declared.
        if (part === 'context' && importKind === 'type') return;
        const imported = partOf(context.cwd, resolve(dirname(context.filename), source.value));
        if (order.indexOf(imported) <= order.indexOf(part)) return;
        context.report({ node: source, messageId: 'upward', data: { part, imported } });
      },
    };
  },
};

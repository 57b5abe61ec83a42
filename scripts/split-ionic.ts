import { readFileSync } from 'node:fs';
import { parseSync, Visitor, type ESTree, type Plugin } from 'vite';

const ENTRY = /\/@ionic\/react\/dist\/index\.js(\?part=\w+)?$/;
const ELEMENTS = /\/(@ionic\/core|ionicons)\/components\//;
const SHARED = 'shared';

type Statement = ESTree.Program['body'][number];

function declaredBy(statement: Statement): string | undefined {
  const declaration =
    statement.type === 'VariableDeclaration' ? statement.declarations[0] : statement;
  return declaration && 'id' in declaration && declaration.id?.type === 'Identifier'
    ? declaration.id.name
    : undefined;
}

function namesIn(program: ESTree.Program, statement: Statement): Set<string> {
  const names = new Set<string>();
  new Visitor({ Identifier: ({ name }) => void names.add(name) }).visit({
    ...program,
    body: [statement],
  });
  return names;
}

/** The module's code by part. The part named '' is what remains at its own address. */
function split(path: string): Map<string, string> {
  const code = readFileSync(path, 'utf8');
  const { program } = parseSync(path, code);
  const text = (statements: Statement[]) =>
    statements.map(({ start, end }) => code.slice(start, end)).join('\n');
  const from = (part: string) => `from ${JSON.stringify(`${path}?part=${part}`)};`;

  const imports = program.body.filter((node) => node.type === 'ImportDeclaration');
  const exports = program.body.filter((node) => node.type === 'ExportNamedDeclaration');
  const body = program.body
    .filter(({ type }) => type !== 'ImportDeclaration' && type !== 'ExportNamedDeclaration')
    .map((node) => ({ node, name: declaredBy(node), uses: namesIn(program, node) }));
  const leaves = body.filter(
    (own) => own.name && !body.some((other) => other !== own && other.uses.has(own.name ?? '')),
  );
  const shared = body.filter((statement) => !leaves.includes(statement));
  const sharedNames = shared.flatMap(({ name }) => name ?? []).join(', ');
  const importShared = `import { ${sharedNames} } ${from(SHARED)}`;

  return new Map([
    [
      '',
      [
        importShared,
        ...leaves.map(({ name = '' }) => `import { ${name} } ${from(name)}`),
        text(exports),
      ].join('\n'),
    ],
    [
      SHARED,
      `${text([...imports, ...shared.map(({ node }) => node)])}\nexport { ${sharedNames} };`,
    ],
    ...leaves.map(({ name = '', node, uses }): [string, string] => {
      const needed = imports.filter(({ specifiers }) =>
        specifiers.some(({ local }) => uses.has(local.name)),
      );
      return [name, `${text(needed)}\n${importShared}\nexport ${text([node])}`];
    }),
  ]);
}

/**
 * `@ionic/react` is one module, and a bundler puts a module in one chunk, so every component that
 * any screen uses would load with the first. This gives each declaration that no other depends on
 * a module of its own, which then follows the screens that import it.
 */
export function splitIonic(): Plugin {
  let parts: Map<string, string> | undefined;
  return {
    name: 'split-ionic',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: { id: ENTRY },
      handler(id) {
        const [path = '', part = ''] = id.split('?part=');
        parts ??= split(path);
        return { code: parts.get(part) ?? '', moduleSideEffects: false };
      },
    },
    // An element is defined when its component asks for that, not by being imported.
    transform: { filter: { id: ELEMENTS }, handler: () => ({ moduleSideEffects: false }) },
  };
}

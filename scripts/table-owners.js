import { relative, sep } from 'node:path';

/** The folder of server/ that alone may write to each table. Triggers write `riderSearchTerms`. */
const TABLE_OWNERS = {
  audit: ['auditLog'],
  auth: ['users', 'addressChanges', 'signInCodes', 'reviewCodes'],
  cards: ['customers', 'cardSetups', 'paymentMethods'],
  ledger: ['ledgerEntries'],
  settlement: ['charges', 'refunds', 'disputes', 'processorScan'],
  cases: ['cases'],
  cover: ['sessions', 'photoClaims', 'earlyAbandons', 'doubts', 'keptEndTokens'],
  db: ['installation', 'transitions', 'riderSearchTerms'],
  documents: ['documentLinks'],
  emails: ['moneyEmails'],
  events: ['events'],
  heartbeat: ['heartbeat'],
  holds: ['holds'],
  http: ['counters'],
  insurer: ['insurerKeys', 'webhookEndpoint', 'policy', 'terms', 'termsAnnouncement'],
  photos: ['photos'],
  privacy: ['deletionRequests'],
  profile: ['profiles', 'pastProfiles'],
  restores: ['restores'],
  vehicles: ['vehicles'],
};

const ownerOf = (table) =>
  Object.keys(TABLE_OWNERS).find((folder) => TABLE_OWNERS[folder].includes(table));

/** Drizzle's three writes, and our own functions that write to a table that they are given. */
const WRITE =
  'CallExpression:matches([callee.property.name=/^(insert|update|delete)$/], [callee.name=/^(preparedUpdate|expirySweep)$/]) > Identifier.arguments';

/** An ESLint rule: every table has an owner, and no other folder writes to it. */
export const tableOwners = {
  meta: {
    messages: {
      unowned: 'Give {{table}} an owner in scripts/table-owners.js.',
      foreign: 'Only server/{{owner}} writes to {{table}}. Call a function of that folder.',
    },
  },
  create(context) {
    const [root, folder] = relative(context.cwd, context.filename).split(sep);
    const tables = new Map();
    return {
      'VariableDeclarator[init.callee.name="pgTable"]'({ id }) {
        if (ownerOf(id.name)) return;
        context.report({ node: id, messageId: 'unowned', data: { table: id.name } });
      },
      ImportSpecifier({ parent, local, imported }) {
        if (parent.source.value.includes('/schema/')) tables.set(local.name, imported.name);
      },
      [WRITE](node) {
        const table = tables.get(node.name);
        const owner = ownerOf(table);
        if (!owner || (root === 'server' && folder === owner)) return;
        context.report({ node, messageId: 'foreign', data: { table, owner } });
      },
    };
  },
};

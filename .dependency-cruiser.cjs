/** A server module may import only the modules before it. */
const MODULE_ORDER = [
  'files',
  'notifications',
  'accounts',
  'contractors',
  'trainees',
  'jobs',
  'messages',
  'realtime',
  'timecards',
  'invoices',
  'payroll',
  'overview',
  'deletion',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/' },
      to: { dependencyTypes: ['core'] },
    },
    forbidImport('source-imports-no-dev-or-test', '/src/', '^(dev|test|[^/]+/test)/'),
    forbidImport('core-imports-no-workspace', '^core/', '^(server|mobile|gazetteer)/'),
    forbidImport('server-imports-no-app', '^(server|gazetteer)/', '^mobile/'),
    forbidImport('only-server-imports-server', '^(mobile|gazetteer)/', '^server/'),
    forbidImport(
      'only-entry-points-import-gazetteer',
      '^server/src/(?!main|commands)',
      '^gazetteer/',
    ),
    forbidImport(
      'platform-imports-no-module',
      '^server/src/(platform|ports|adapters)/',
      '^server/src/modules/',
    ),
    forbidImport(
      'screens-call-api-hooks',
      '^mobile/src/screens/',
      '^mobile/src/api/client|/axios/',
    ),
    ...MODULE_ORDER.slice(0, -1).map((name, index) =>
      forbidImport(
        `${name}-imports-only-earlier-modules`,
        `^server/src/modules/${name}/`,
        `^server/src/modules/(${MODULE_ORDER.slice(index + 1).join('|')})/`,
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['source', 'import', 'require', 'default'],
    },
  },
};

const APP_SOURCE = '^(index\\.tsx$|app/|src/)';

/** Forbids `src/<layer>/` from importing any directory of `src/` but its own and `allowedLayers`. */
function restrictLayer(layer, allowedLayers) {
  return {
    name: `${layer}-layer`,
    severity: 'error',
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
  };
}

export default {
  forbidden: [
    { name: 'no-circular', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'app-ships-no-tooling',
      severity: 'error',
      from: { path: APP_SOURCE },
      to: { path: '^(bench|dev|e2e|test|tools)/' },
    },
    {
      name: 'routes-render-screens',
      severity: 'error',
      from: { path: '^app/' },
      to: { path: '^src/', pathNot: '^src/screens/' },
    },
    {
      name: 'device-libraries-stay-in-adapters',
      severity: 'error',
      from: { path: APP_SOURCE, pathNot: '^src/data/device/' },
      to: {
        path: 'node_modules/(expo-(audio|file-system|image-picker|image-manipulator)|@react-native-async-storage)/',
      },
    },
    {
      name: 'adapters-are-passed-in',
      severity: 'error',
      from: { path: '^(app|src)/', pathNot: '^src/data/device/' },
      to: { path: '^src/data/device/' },
    },
    {
      name: 'logic-imports-no-framework',
      severity: 'error',
      from: { path: '^src/(domain|services|stores|use-cases)/' },
      to: { path: 'node_modules/', pathNot: 'node_modules/(zod|zustand|p-limit)/' },
    },
    {
      name: 'screens-reach-storage-through-use-cases',
      severity: 'error',
      from: { path: '^src/(screens|components|hooks)/' },
      to: { path: '^src/data/(repositories/|safe-file)' },
    },
    restrictLayer('domain', []),
    restrictLayer('services', ['domain']),
    restrictLayer('theme', ['domain']),
    restrictLayer('i18n', ['domain']),
    restrictLayer('data', ['domain', 'services']),
    restrictLayer('stores', ['domain', 'data']),
    restrictLayer('use-cases', ['domain', 'data', 'services', 'stores']),
    {
      name: 'lower-layers-import-no-screens',
      severity: 'error',
      from: { path: '^src/(components|hooks)/' },
      to: { path: '^src/screens/' },
    },
    {
      name: 'hooks-import-no-components',
      severity: 'error',
      from: { path: '^src/hooks/' },
      to: { path: '^src/components/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^dev/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};

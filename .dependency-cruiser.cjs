/** The directories of mobile/src, lowest first. Each may import only those that precede it. */
const APP_LAYERS = [
  "tokens",
  "constants",
  "storage",
  "services",
  "i18n",
  "helpers",
  "stores",
  "api",
  "providers",
  "hooks",
  "components",
  "app",
];

function createRule(name, from, to, extra = {}) {
  return { name, severity: "error", from, to, ...extra };
}

function createLayerRule(layer, index) {
  const allowedLayers = APP_LAYERS.slice(0, index + 1);
  return createRule(
    `${layer}-imports-higher-layer`,
    { path: `^mobile/src/${layer}/` },
    { path: "^mobile/src/", pathNot: `^mobile/src/(${allowedLayers.join("|")})/` },
  );
}

module.exports = {
  forbidden: [
    createRule(
      "product-imports-tooling",
      { path: "^(contracts|server|mobile)/" },
      { path: "^(dev|test|benchmarks)/" },
    ),
    createRule("contracts-imports-a-side", { path: "^contracts/" }, { path: "^(server|mobile)/" }),
    createRule("server-imports-app", { path: "^server/" }, { path: "^mobile/" }),
    createRule("app-imports-server", { path: "^mobile/" }, { path: "^server/" }),
    createRule("unresolved-alias", {}, { path: "^@/", couldNotResolve: true }),
    createRule("file-cycle", {}, { circular: true }),
    createRule(
      "server-module-cycle",
      { path: "^server/src/modules/[^/]+$" },
      { circular: true },
      { scope: "folder" },
    ),
    createRule(
      "app-domain-cycle",
      { path: "^mobile/src/(components|hooks|helpers)/[^/]+$" },
      { circular: true },
      { scope: "folder" },
    ),
    ...APP_LAYERS.map(createLayerRule),
  ],
  options: {
    exclude: "node_modules",
    tsPreCompilationDeps: true,
    // Resolves the app's "@/" alias. `paths` is read relative to the working directory.
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};

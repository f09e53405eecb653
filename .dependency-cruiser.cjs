function createRule(name, from, to, extra = {}) {
  return { name, severity: "error", from, to, ...extra };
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
    createRule("file-cycle", {}, { circular: true }),
    createRule(
      "server-module-cycle",
      { path: "^server/src/modules/[^/]+$" },
      { circular: true },
      { scope: "folder" },
    ),
  ],
  options: {
    exclude: "node_modules",
    // Resolves the app's "@/" alias.
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};

function forbid(name, from, to, extra = {}) {
  return { name, severity: "error", from, to, ...extra };
}

module.exports = {
  forbidden: [
    forbid(
      "product-imports-tooling",
      { path: "^(contracts|server|mobile)/" },
      { path: "^(dev|test|benchmarks)/" },
    ),
    forbid("contracts-imports-a-side", { path: "^contracts/" }, { path: "^(server|mobile)/" }),
    forbid("server-imports-app", { path: "^server/" }, { path: "^mobile/" }),
    forbid("app-imports-server", { path: "^mobile/" }, { path: "^server/" }),
    forbid("file-cycle", {}, { circular: true }),
    forbid(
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

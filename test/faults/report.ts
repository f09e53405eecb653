export function createReport() {
  const sections: Record<string, Record<string, number>> = {};
  const violations: string[] = [];

  return {
    violations,
    count(section: string, name: string, increment = 1) {
      sections[section] ??= {};
      sections[section][name] = (sections[section][name] ?? 0) + increment;
    },
    print() {
      for (const section of Object.keys(sections).sort()) {
        console.log(`\n${section}`);
        for (const name of Object.keys(sections[section]).sort()) {
          console.log(`${sections[section][name].toLocaleString("en").padStart(13)}  ${name}`);
        }
      }
      console.log(`\nViolations: ${violations.length}`);
      for (const violation of violations) console.log(`  ${violation}`);
    },
  };
}

export function countOperation({ run }, name) {
  run.operationCount += 1;
  run.report.count("Operations", name);
}

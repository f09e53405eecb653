import { UF_NAMES, UFS } from "@meumocho/contracts";

export const UF_OPTIONS = UFS.map((uf) => ({ value: uf, label: `${UF_NAMES[uf]} (${uf})` }));

import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

const HEADER =
  "COD_UNICO_ENDERECO;COD_UF;COD_MUNICIPIO;COD_DISTRITO;COD_SUBDISTRITO;COD_SETOR;NUM_QUADRA;" +
  "NUM_FACE;CEP;DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;NUM_ENDERECO;" +
  "DSC_MODIFICADOR;NOM_COMP_ELEM1;VAL_COMP_ELEM1;NOM_COMP_ELEM2;VAL_COMP_ELEM2;NOM_COMP_ELEM3;" +
  "VAL_COMP_ELEM3;NOM_COMP_ELEM4;VAL_COMP_ELEM4;NOM_COMP_ELEM5;VAL_COMP_ELEM5;LATITUDE;LONGITUDE;" +
  "NV_GEO_COORD;COD_ESPECIE;DSC_ESTABELECIMENTO;COD_INDICADOR_ESTAB_ENDERECO;" +
  "COD_INDICADOR_CONST_ENDERECO;COD_INDICADOR_FINALIDADE_CONST;COD_TIPO_ESPECI";

const DEFAULT_ROW = {
  COD_MUNICIPIO: "3550308",
  CEP: "01305000",
  DSC_LOCALIDADE: "BELA VISTA",
  NOM_TIPO_SEGLOGR: "RUA",
  NOM_SEGLOGR: "AUGUSTA",
  LATITUDE: "-23.55",
  LONGITUDE: "-46.65",
  NV_GEO_COORD: "1",
};

/** Each row overrides fields of an address on Rua Augusta, São Paulo. */
export function buildCnefeText(rows) {
  const lines = rows.map((row) =>
    HEADER.split(";")
      .map((column) => row[column] ?? DEFAULT_ROW[column])
      .join(";"),
  );
  return [HEADER, ...lines, ""].join("\r\n");
}

/** Returns the path of a file that is deleted after the test. */
export async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-cnefe-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, "addresses.csv");
  await writeFile(filePath, content);
  return filePath;
}

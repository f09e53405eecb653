import { importStreetFile } from "@meumocho/server/modules/locations/import/importStreetFile";
import { describe, expect, it } from "vitest";

import { writeTemporaryFile } from "../../support/server/temporaryFile";
import { setUpTestServer } from "../../support/server/testServer";
import { buildCnefeText } from "./cnefeFiles";

const server = setUpTestServer();

async function importContent(content) {
  const filePath = await writeTemporaryFile(content);
  return importStreetFile(server.dependencies.config.DATABASE_URL, filePath, () => {});
}

function importRows(rows) {
  return importContent(buildCnefeText(rows));
}

function listStreets() {
  return server.dependencies.db.selectFrom("streets").selectAll().orderBy("id").execute();
}

describe("street import", () => {
  it("joins a street's type, title and name in proper case", async () => {
    await importRows([
      { NOM_TIPO_SEGLOGR: "AVENIDA", NOM_TITULO_SEGLOGR: "DOUTOR", NOM_SEGLOGR: "ARNALDO" },
    ]);

    expect(await listStreets()).toMatchObject([
      {
        cityCode: 3550308,
        name: "Avenida Doutor Arnaldo",
        neighbourhood: "Bela Vista",
        cep: "01305000",
      },
    ]);
  });

  it("locates a street at the median of its addresses", async () => {
    await importRows([{ LATITUDE: "-23.551" }, { LATITUDE: "-23.552" }, { LATITUDE: "-23.9" }]);

    expect(await listStreets()).toMatchObject([{ lat: -23.552, lng: -46.65 }]);
  });

  it("ignores points of levels 5 and 6 where a precise one exists", async () => {
    await importRows([
      { LATITUDE: "-23.551", NV_GEO_COORD: "4" },
      { LATITUDE: "-23.7", NV_GEO_COORD: "5" },
      { LATITUDE: "-23.7", NV_GEO_COORD: "6" },
    ]);

    expect(await listStreets()).toMatchObject([{ lat: -23.551 }]);
  });

  it("keeps a street that has only imprecise points", async () => {
    await importRows([{ LATITUDE: "-23.7", NV_GEO_COORD: "6" }]);

    expect(await listStreets()).toMatchObject([{ lat: -23.7 }]);
  });

  it.each(["SEM DENOMINACAO 2", "SEM NOME", ""])("skips a street named %j", async (name) => {
    await importRows([{}, { NOM_SEGLOGR: name }]);

    expect(await listStreets()).toMatchObject([{ name: "Rua Augusta" }]);
  });

  it.each(["", "00000000", "99999999"])("stores the CEP %j as null", async (cep) => {
    await importRows([{ CEP: cep }]);

    expect(await listStreets()).toMatchObject([{ cep: null }]);
  });

  it("keeps quotes and backslashes as text", async () => {
    await importRows([{ NOM_SEGLOGR: '"7 \\ 8' }]);

    expect(await listStreets()).toMatchObject([{ name: 'Rua "7 \\ 8' }]);
  });

  it.each([
    ["LF line endings", (text) => text.replaceAll("\r\n", "\n")],
    ["a byte order mark", (text) => `\ufeff${text}`],
    ["empty rows", (text) => `\r\n${text};;;\r\n\r\n`],
    ["no final line break", (text) => text.trimEnd()],
  ])("reads a file with %s", async (_, transformText) => {
    await importContent(transformText(buildCnefeText([{}])));

    expect(await listStreets()).toMatchObject([{ name: "Rua Augusta" }]);
  });
});

describe("repeated street import", () => {
  it("replaces the streets of the file's municipality", async () => {
    await importRows([{ NOM_SEGLOGR: "ANTIGA" }]);

    await importRows([{ NOM_SEGLOGR: "NOVA" }]);

    expect(await listStreets()).toMatchObject([{ name: "Rua Nova" }]);
  });

  it("keeps the streets of other municipalities", async () => {
    await importRows([{ COD_MUNICIPIO: "3304557" }, { COD_MUNICIPIO: "3550308" }]);

    await importRows([{ COD_MUNICIPIO: "3550308" }]);

    expect(await listStreets()).toMatchObject([{ cityCode: 3304557 }, { cityCode: 3550308 }]);
  });

  it("keeps the streets of one file when two imports run together", async () => {
    await Promise.all([importRows([{ NOM_SEGLOGR: "UM" }]), importRows([{ NOM_SEGLOGR: "DOIS" }])]);

    expect(await listStreets()).toHaveLength(1);
  });
});

describe("malformed street file", () => {
  it.each([
    [{ NUM_ENDERECO: "1;2" }, "line 3: expected 34 fields, found 35"],
    [{ CEP: "1305000" }, 'line 3: CEP is "1305000", expected 8 digits'],
    [{ COD_MUNICIPIO: "9999999" }, "line 3: COD_MUNICIPIO 9999999 is not a municipality"],
    [{ LATITUDE: "-23,55" }, 'line 3: LATITUDE is "-23,55", expected degrees with a decimal point'],
    [{ LONGITUDE: "46.65" }, "line 3: the point -23.55, 46.65 is outside Brazil"],
    [{ NV_GEO_COORD: "7" }, 'line 3: NV_GEO_COORD is "7", expected a level from 1 to 6'],
  ])("reports %j as %j", async (row, expected) => {
    await expect(importRows([{}, row])).rejects.toThrow(expected);
  });

  it.each([
    ["a zip archive", "unzip it", Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00, 0xff])],
    ["an empty file", "has no addresses", ""],
    ["a header alone", "has no addresses", buildCnefeText([])],
    [
      "commas as separators",
      "line 1: expected IBGE's CNEFE header",
      buildCnefeText([{}]).replaceAll(";", ","),
    ],
    [
      "Latin-1 accents",
      "expected UTF-8",
      Buffer.from(buildCnefeText([{ NOM_SEGLOGR: "SÉ" }]), "latin1"),
    ],
  ])("refuses %s with %j", async (_, expected, content) => {
    await expect(importContent(content)).rejects.toThrow(expected);
  });

  it("changes nothing when line 5,002 is malformed", async () => {
    await importRows([{ NOM_SEGLOGR: "ANTIGA" }]);

    await expect(importRows([...Array(5000).fill({}), { CEP: "x" }])).rejects.toThrow("line 5002");

    expect(await listStreets()).toMatchObject([{ name: "Rua Antiga" }]);
  });
});

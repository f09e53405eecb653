// IBGE's CNEFE 2022 format: a header, then one address a line, separated by ";" and never quoted.
import { open } from "node:fs/promises";

import { findCityByCode } from "../cities";

export interface CnefeAddress {
  ibgeCode: number;
  street: string;
  neighbourhood: string;
  /** Empty if unknown. */
  cep: string;
  lat: number;
  lng: number;
  /** The point is the address or its block face, not only its locality or census tract. */
  isPrecise: boolean;
}

const NAME_FORMAT = {
  pattern: /^[^\p{Cc}\ufffd]{0,200}$/u,
  description: "UTF-8 text of at most 200 characters",
};

const COLUMN_FORMATS = {
  COD_MUNICIPIO: { pattern: /^\d{7}$/, description: "7 digits" },
  CEP: { pattern: /^(\d{8})?$/, description: "8 digits" },
  DSC_LOCALIDADE: NAME_FORMAT,
  NOM_TIPO_SEGLOGR: NAME_FORMAT,
  NOM_TITULO_SEGLOGR: NAME_FORMAT,
  NOM_SEGLOGR: NAME_FORMAT,
  LATITUDE: { pattern: /^-?\d+(\.\d+)?$/, description: "degrees with a decimal point" },
  LONGITUDE: { pattern: /^-?\d+(\.\d+)?$/, description: "degrees with a decimal point" },
  NV_GEO_COORD: { pattern: /^[1-6]$/, description: "a level from 1 to 6" },
};

const MAX_PRECISE_LEVEL = 4;
const FILLER_CEP = /0{8}|9{8}/;
const ZIP_SIGNATURE = "PK\u0003\u0004";

function parseHeader(line: string, lineNumber: number): string[] {
  if (line.startsWith(ZIP_SIGNATURE)) {
    throw new Error("this is a zip archive; unzip it and import the CSV file inside");
  }
  const header = line.split(";").map((name) => name.trim().toUpperCase());
  const missingColumns = Object.keys(COLUMN_FORMATS).filter((name) => !header.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `line ${lineNumber}: expected IBGE's CNEFE header, unquoted and separated by ";", but it lacks ${missingColumns.join(", ")}`,
    );
  }
  return header;
}

function parseAddress(header: string[], line: string, lineNumber: number): CnefeAddress {
  const createError = (cause: string): Error => new Error(`line ${lineNumber}: ${cause}`);
  const fields = line.split(";");
  if (fields.length !== header.length) {
    throw createError(`expected ${header.length} fields, found ${fields.length}`);
  }

  function readField(column: keyof typeof COLUMN_FORMATS): string {
    const value = fields[header.indexOf(column)]?.trim() ?? "";
    const { pattern, description } = COLUMN_FORMATS[column];
    if (pattern.test(value)) return value;
    throw createError(`${column} is ${JSON.stringify(value)}, expected ${description}`);
  }

  const ibgeCode = Number(readField("COD_MUNICIPIO"));
  if (!findCityByCode(ibgeCode)) {
    throw createError(`COD_MUNICIPIO ${ibgeCode} is not a municipality`);
  }

  const lat = Number(readField("LATITUDE"));
  const lng = Number(readField("LONGITUDE"));
  const isInBrazil = lat >= -34 && lat <= 6 && lng >= -74 && lng <= -28;
  if (!isInBrazil) throw createError(`the point ${lat}, ${lng} is outside Brazil`);

  const nameParts = [
    readField("NOM_TIPO_SEGLOGR"),
    readField("NOM_TITULO_SEGLOGR"),
    readField("NOM_SEGLOGR"),
  ];
  return {
    ibgeCode,
    street: nameParts.filter((part) => part !== "").join(" "),
    neighbourhood: readField("DSC_LOCALIDADE"),
    cep: readField("CEP").replace(FILLER_CEP, ""),
    lat,
    lng,
    isPrecise: Number(readField("NV_GEO_COORD")) <= MAX_PRECISE_LEVEL,
  };
}

/** Streams the addresses of a file, and throws at its first malformed line. */
export async function* readCnefeAddresses(filePath: string): AsyncGenerator<CnefeAddress> {
  const file = await open(filePath);
  try {
    let header: string[] | undefined;
    let lineNumber = 0;
    for await (const line of file.readLines()) {
      lineNumber += 1;
      if (/^[\s;]*$/.test(line)) continue;
      if (header) yield parseAddress(header, line, lineNumber);
      else header = parseHeader(line, lineNumber);
    }
  } finally {
    await file.close();
  }
}

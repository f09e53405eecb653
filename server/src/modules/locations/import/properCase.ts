import { capitalize } from "@brazilian-utils/brazilian-utils/capitalize";
import { toSearchText, UFS } from "@meumocho/contracts";

// CNEFE has no accents. These frequent words have only one spelling, so theirs can be restored.
const ACCENTED_WORDS = `
  Água Álvaro América Amélia André Ângelo Antônio Araújo Área Barão Bárbara Belém Brasília Cândido
  Capitão Cecília César Chácara Cláudio Conceição Condomínio Consolação Córrego Cristóvão Emílio
  Esperança Espírito Estação Eugênio Fátima Flávio Getúlio Glória Goiás Gonçalves Guimarães Hélio
  Inácio Independência Irmã Irmão Jerônimo João José Júlia Júlio Júnior Leão Lourenço Lúcia Luís
  Magalhães Maranhão Mário Mendonça Nazaré Otávio Paraíba Paraíso Paraná Praça República
  Ribeirão São Sebastião Sérgio Servidão Simão Simões Sítio União Vitória`;

const accentedWordsByKey = new Map(
  ACCENTED_WORDS.trim()
    .split(/\s+/)
    .map((word) => [toSearchText(word), word]),
);

const UPPER_CASE_PATTERNS = [
  new RegExp(`\\b(?:BR|${UFS.join("|")})(?=[ -]?\\d)`, "gi"), // BR 101, MG 341
  /(?<=^| )(?!dr|jr|sr\b)[b-df-hj-np-tv-xz]{2,5}(?= |$)/gi, // Acronyms without a vowel: JK, SQN
  /\b(?:q[ei]|e?qn[a-z]|shi[ns]|shigs)(?= |$)/gi, // Other sectors of Brasília: QI, QNO, SHIS
  /\b\d+[a-z]\b/gi, // 12A
];

/** `PRACA SAO JOAO XXIII` is `Praça São João XXIII`. */
export function toProperCase(name: string): string {
  const accentedName = capitalize(name)
    .replace(/\p{L}+/gu, (word) => accentedWordsByKey.get(word.toLowerCase()) ?? word)
    .replace(/ de Marco$/, " de Março");
  return UPPER_CASE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, (match) => match.toUpperCase()),
    accentedName,
  );
}

export const BRASILIA_CODE = 5300108;

/** The Federal District is one municipality, but its addresses name one of these regions as the city. */
export const FEDERAL_DISTRICT_REGIONS = `
  Água Quente, Águas Claras, Arapoanga, Arniqueira, Asa Norte, Asa Sul, Brazlândia, Candangolândia,
  Ceilândia, Cruzeiro, Estrutural, Fercal, Gama, Guará, Itapoã, Jardim Botânico, Lago Norte, Lago Sul,
  Núcleo Bandeirante, Octogonal, Paranoá, Park Way, Planaltina, Plano Piloto, Recanto das Emas,
  Riacho Fundo, Riacho Fundo II, Samambaia, Santa Maria, São Sebastião, SCIA, SIA, Sobradinho,
  Sobradinho II, Sol Nascente, Sudoeste, Taguatinga, Varjão, Vicente Pires`
  .trim()
  .split(/,\s+/);

/** IBGE codes by informal name. These are only suggested, and never resolve to a city. */
export const CITY_NICKNAMES = {
  BH: 3106200,
  BSB: BRASILIA_CODE,
  Floripa: 4205407,
  Jampa: 2507507,
  POA: 4314902,
  Sampa: 3550308,
  SBC: 3548708,
  SJC: 3549904,
};

interface Palette {
  wall: string;
  featureWall: string;
  upholstery: string;
  cabinet: string;
  wood: string;
  tile: string;
  accent: string;
}

const PALETTES = {
  teal: {
    wall: "#f3efe7",
    featureWall: "#a9d3ca",
    upholstery: "#0b9488",
    cabinet: "#e2c096",
    wood: "#d6ac7c",
    tile: "#dfe3e0",
    accent: "#f0a04b",
  },
  navy: {
    wall: "#e9edf1",
    featureWall: "#2c4a6e",
    upholstery: "#d98841",
    cabinet: "#7f9bba",
    wood: "#c49564",
    tile: "#d3d9e0",
    accent: "#e9b44c",
  },
  terracotta: {
    wall: "#f9eee0",
    featureWall: "#d98a68",
    upholstery: "#3e7566",
    cabinet: "#dcb98e",
    wood: "#c99a6b",
    tile: "#ebdac4",
    accent: "#e8b558",
  },
  blush: {
    wall: "#f9f0ec",
    featureWall: "#e9bdb6",
    upholstery: "#9c3f5c",
    cabinet: "#f6e6dc",
    wood: "#ddb992",
    tile: "#ece2dd",
    accent: "#d4a24e",
  },
  sky: {
    wall: "#f0f5f8",
    featureWall: "#a5cbe8",
    upholstery: "#2563b0",
    cabinet: "#e6cfab",
    wood: "#e0c49c",
    tile: "#d8e2ea",
    accent: "#f58f6c",
  },
  charcoal: {
    wall: "#e4e1dc",
    featureWall: "#464e57",
    upholstery: "#3aa9bd",
    cabinet: "#a87a52",
    wood: "#a87a52",
    tile: "#cfcdca",
    accent: "#d9a857",
  },
  sage: {
    wall: "#f4f1e6",
    featureWall: "#a3b894",
    upholstery: "#cc6240",
    cabinet: "#6f8c6d",
    wood: "#d3ae80",
    tile: "#e3dfcf",
    accent: "#e6bb5a",
  },
  yellow: {
    wall: "#fcf6e6",
    featureWall: "#f4cb5e",
    upholstery: "#2492c2",
    cabinet: "#8fd0c6",
    wood: "#e0bb8a",
    tile: "#e9e6da",
    accent: "#ee7461",
  },
  lavender: {
    wall: "#f3f0f6",
    featureWall: "#bdb0dc",
    upholstery: "#5b479c",
    cabinet: "#d5cce8",
    wood: "#d9bb98",
    tile: "#dfdbe6",
    accent: "#f0b35c",
  },
  forest: {
    wall: "#f0ece0",
    featureWall: "#2f6152",
    upholstery: "#e2ad3e",
    cabinet: "#c9a071",
    wood: "#b98a5a",
    tile: "#dcd8ca",
    accent: "#e08155",
  },
  sand: {
    wall: "#f7f2ea",
    featureWall: "#dfc7a4",
    upholstery: "#34496b",
    cabinet: "#4f6f92",
    wood: "#c79d6f",
    tile: "#e8e0d2",
    accent: "#dd7f57",
  },
  turquoise: {
    wall: "#eff7f4",
    featureWall: "#59b5b5",
    upholstery: "#ee7560",
    cabinet: "#bfe2dc",
    wood: "#dfbe92",
    tile: "#dbe8e4",
    accent: "#f5c557",
  },
} satisfies Record<string, Palette>;

export interface Style extends Palette {
  wallFinish: "paint" | "slats" | "wainscot" | "tiles" | "mural";
  floorFinish: "planks" | "tiles" | "checker" | "terrazzo";
  scenery: "skyline" | "sunset" | "sea" | "hills" | "trees";
  /** Degrees above horizontal. */
  backrestAngle: number;
  isMirrored: boolean;
}

type StyleRow = [
  keyof typeof PALETTES,
  Style["wallFinish"],
  Style["floorFinish"],
  Style["scenery"],
];

/** One row per office of `data/offices.json`, so that the scenery suits the office's city. */
const STYLE_ROWS: StyleRow[] = [
  ["teal", "paint", "planks", "skyline"],
  ["navy", "paint", "tiles", "sunset"],
  ["terracotta", "wainscot", "terrazzo", "trees"],
  ["blush", "slats", "tiles", "skyline"],
  ["sky", "tiles", "planks", "skyline"],
  ["charcoal", "slats", "tiles", "sunset"],
  ["lavender", "wainscot", "terrazzo", "sunset"],
  ["yellow", "mural", "planks", "trees"],
  ["forest", "paint", "planks", "skyline"],
  ["sage", "tiles", "checker", "skyline"],
  ["sand", "slats", "planks", "sea"],
  ["turquoise", "tiles", "terrazzo", "sea"],
  ["terracotta", "paint", "checker", "hills"],
  ["sky", "mural", "tiles", "sea"],
  ["charcoal", "paint", "planks", "hills"],
  ["sand", "wainscot", "checker", "skyline"],
  ["sage", "mural", "terrazzo", "trees"],
  ["forest", "slats", "planks", "hills"],
  ["navy", "slats", "planks", "skyline"],
  ["lavender", "slats", "terrazzo", "skyline"],
  ["teal", "slats", "tiles", "sunset"],
  ["yellow", "wainscot", "checker", "sea"],
  ["sky", "paint", "planks", "sea"],
  ["blush", "mural", "planks", "sea"],
  ["yellow", "mural", "checker", "trees"],
  ["turquoise", "tiles", "terrazzo", "skyline"],
  ["blush", "wainscot", "checker", "sunset"],
  ["terracotta", "slats", "planks", "trees"],
  ["navy", "wainscot", "planks", "trees"],
  ["sage", "paint", "tiles", "trees"],
];

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`index must be a non-negative integer, got ${index}`);
  }
  return item;
}

export function getStyle(styleIndex: number): Style {
  const [paletteName, wallFinish, floorFinish, scenery] = getCyclicItem(STYLE_ROWS, styleIndex);
  // These periods are coprime with the number of treatment layouts, so a layout varies as it recurs.
  const isMirrored = getCyclicItem([false, true, true, false, false], styleIndex);
  const backrestAngle = getCyclicItem([42, 27, 54], styleIndex);
  return { ...PALETTES[paletteName], wallFinish, floorFinish, scenery, backrestAngle, isMirrored };
}

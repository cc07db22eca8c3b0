export const SPACING = { screen: 20, card: 18, gap: 12, small: 8, tiny: 4 };

export const RADII = { sheet: 32, card: 26, row: 22, field: 18, pill: 999 };

export const SIZES = { button: 52, touchTarget: 44, chip: 36, icon: 20, smallIcon: 16 };

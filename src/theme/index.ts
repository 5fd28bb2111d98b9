export * from './metrics';
export * from './palettes';
export * from './themeHooks';
export * from './typography';

export * from './clearSky';
export * from './diffuseSplit';
export * from './direction';
export * from './elapsedShare';
export * from './horizon';
export * from './planeIrradiance';
export * from './sunPosition';

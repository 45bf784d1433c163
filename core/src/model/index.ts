export * from './expectationDays';
export * from './planeIrradiation';
export type { FaceClimate } from './typicalDays';
export * from './weatherDay';

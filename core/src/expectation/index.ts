export * from './faceDay';
export * from './systemDay';

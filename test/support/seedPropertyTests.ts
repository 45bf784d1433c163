import fc from 'fast-check';

const DEFAULT_SEED = 20_270_108;

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED) });

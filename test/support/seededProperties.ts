import fc from 'fast-check';

// `SEED=7 npm run test:unit` tries other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });

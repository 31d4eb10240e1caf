// Exports the iOS and Android bundles, which fails on an import that only the web can resolve.
import { runExpoExport } from './runExpoExport.mjs';

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

runExpoExport([
  '--platform=ios',
  '--platform=android',
  '--output-dir=.expo/phone-bundles',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

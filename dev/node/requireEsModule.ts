// Jest's own require cannot load an ES module; Node's can, from 20.19.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);

export function requireEsModule<Module>(specifier: string): Module {
  return requireWithNode(specifier) as Module;
}
